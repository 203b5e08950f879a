use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use semestra_server::clock::Clock;

/// A clock that moves only when the test moves it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    /// Monday 11 January 2027, 09:30 in Asia/Kolkata.
    fn default() -> Self {
        Self(Mutex::new("2027-01-11T09:30:00+05:30".parse().unwrap()))
    }
}

impl TestClock {
    pub fn set_time(&self, rfc3339: &str) {
        *self.0.lock().unwrap() = rfc3339.parse().unwrap();
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

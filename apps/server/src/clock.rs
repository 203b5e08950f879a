use chrono::{DateTime, SubsecRound, Utc};

/// The source of the current time, which tests replace.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to PostgreSQL's precision, so that an instant reads back as it was written.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}

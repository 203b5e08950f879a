use crate::config::Config;

pub struct Throttle;

impl Throttle {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

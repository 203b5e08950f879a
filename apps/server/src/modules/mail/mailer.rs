use crate::config::Config;

pub struct Mailer;

impl Mailer {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

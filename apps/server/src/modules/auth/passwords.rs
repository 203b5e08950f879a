use crate::config::Config;

pub struct PasswordHasher;

impl PasswordHasher {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

use crate::config::Config;

pub struct PhotoStore;

impl PhotoStore {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

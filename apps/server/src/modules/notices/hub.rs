use crate::config::Config;

pub struct NoticeHub;

impl NoticeHub {
    pub fn new(_config: &Config) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

mod editing;
pub mod fixtures;
mod rollover;

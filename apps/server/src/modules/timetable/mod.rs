//! Weekly slots, and periods: the dated classes that follow from slots and their one-date changes.

mod notices;
pub mod overlap;
pub mod periods;
pub mod routes;
pub mod scope;
pub mod slots;

//! Final placings, closing and duplication of an event.

mod corrections;
mod director;
mod fixtures;
mod pending_reviews;
mod slip;

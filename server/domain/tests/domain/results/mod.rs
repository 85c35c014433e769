mod confirmation;
mod corrections;
mod director;
mod fixtures;
mod pending_reviews;
mod reset;
mod slip;

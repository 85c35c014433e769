mod closing;
mod duplication;
mod proposal;

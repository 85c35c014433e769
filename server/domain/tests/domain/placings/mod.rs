mod closing;
mod proposal;

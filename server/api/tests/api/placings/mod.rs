mod closing;
mod duplication;

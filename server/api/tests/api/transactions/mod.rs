mod idempotency;
mod query_counts;
mod storage;

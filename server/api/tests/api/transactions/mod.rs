mod idempotency;
mod storage;

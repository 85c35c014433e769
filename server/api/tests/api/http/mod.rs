mod headers;
mod problems;
mod rate_limits;

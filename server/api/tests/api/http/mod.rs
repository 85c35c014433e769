mod boundary_values;
mod headers;
mod problems;
mod rate_limits;

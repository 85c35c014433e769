use crate::prelude::*;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
}

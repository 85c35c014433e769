//! Counterparts of axum's extractors whose rejections are problem responses.

use std::error::Error;

use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, OptionalFromRequest, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use homestand_domain::errors::{DomainError, InputError};
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::errors::{ApiError, ApiResult, RequestError};

/// Admits an import of 1 MiB after JSON escaping.
pub const MAX_BODY_BYTES: usize = 3 * 1024 * 1024;

type JsonPathError = serde_path_to_error::Error<serde_json::Error>;

/// A JSON request or response body. `Option<Json<T>>` also accepts an empty request body.
#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// A 201 response with the created resource.
pub struct Created<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> OptionalFromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Option<Self>> {
        let body = Bytes::from_request(request, state)
            .await
            .map_err(JsonRejection::from)?;
        if body.is_empty() {
            return Ok(None);
        }
        Ok(Some(Self(axum::Json::from_bytes(&body)?.0)))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<T: Serialize> IntoResponse for Created<T> {
    fn into_response(self) -> Response {
        (StatusCode::CREATED, Json(self.0)).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            let maximum_bytes = MAX_BODY_BYTES;
            return RequestError::PayloadTooLarge { maximum_bytes }.into();
        }
        let mut causes = std::iter::successors(rejection.source(), |cause| (*cause).source());
        match causes.find_map(|cause| cause.downcast_ref::<JsonPathError>()) {
            Some(error) if error.inner().is_data() => {
                let field = error.path().to_string().replace('[', ".").replace(']', "");
                let reason = error.inner().to_string();
                DomainError::from(InputError::InvalidValue { field, reason }).into()
            }
            _ => build_malformed_request(rejection.body_text()),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        build_malformed_request(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        build_malformed_request(rejection.body_text())
    }
}

fn build_malformed_request(reason: String) -> ApiError {
    RequestError::MalformedRequest { reason }.into()
}

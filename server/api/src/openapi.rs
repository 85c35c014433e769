//! The OpenAPI document, generated from the handlers.

use homestand_domain::errors::DomainError;
use utoipa::openapi::path::{Operation, ParameterBuilder, ParameterIn};
use utoipa::openapi::schema::{AllOfBuilder, AnyOfBuilder, Schema};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder, Server};
use utoipa::{OpenApi, PartialSchema, ToSchema};

use crate::errors::{PROBLEM_CONTENT_TYPE, ProblemSummary, RequestError};
use crate::routes::{self, API_PREFIX};

const PROBLEM_SCHEMA_NAME: &str = "Problem";

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Homestand",
        description = "Tournament manager and public scoreboard for youth softball and baseball."
    ),
    components(schemas(RequestError, DomainError))
)]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes::build_router().into_openapi());
    document.info.license = None;
    document.servers = Some(vec![Server::new(API_PREFIX)]);

    let components = document.components.get_or_insert_default();
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    components.add_security_scheme("session", bearer_scheme);
    components.schemas.insert(
        PROBLEM_SCHEMA_NAME.to_owned(),
        build_problem_schema().into(),
    );

    for path in document.paths.paths.values_mut() {
        path.get.iter_mut().for_each(add_problem_response);
        let writes = [
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in writes.into_iter().flatten() {
            add_problem_response(operation);
            if operation.security.is_some() {
                add_idempotency_key(operation);
                add_replay_response(operation);
            }
        }
    }
    document
}

fn build_problem_schema() -> Schema {
    // `anyOf`, because both enums have the code `not_found`.
    let refusal = AnyOfBuilder::new()
        .item(Ref::from_schema_name(RequestError::name()))
        .item(Ref::from_schema_name(DomainError::name()));
    let problem = AllOfBuilder::new()
        .item(ProblemSummary::schema())
        .item(Schema::AnyOf(refusal.build()))
        .description(Some("A refusal: a stable `code` with its parameters."));
    Schema::AllOf(problem.build())
}

fn add_problem_response(operation: &mut Operation) {
    let content = Content::new(Some(Ref::from_schema_name(PROBLEM_SCHEMA_NAME)));
    let response = ResponseBuilder::new()
        .description("Refusal or failure")
        .content(PROBLEM_CONTENT_TYPE, content);
    operation
        .responses
        .responses
        .insert("default".to_owned(), response.into());
}

fn add_idempotency_key(operation: &mut Operation) {
    let parameter = ParameterBuilder::new()
        .name("Idempotency-Key")
        .parameter_in(ParameterIn::Header)
        .description(Some(
            "Repeating a committed request with the same key has no effect.",
        ))
        .schema(Some(String::schema()));
    operation
        .parameters
        .get_or_insert_default()
        .push(parameter.build().into());
}

fn add_replay_response(operation: &mut Operation) {
    let response = ResponseBuilder::new()
        .description("A replay of a committed request whose result no longer exists");
    let responses = &mut operation.responses.responses;
    responses.entry("204".to_owned()).or_insert(response.into());
}

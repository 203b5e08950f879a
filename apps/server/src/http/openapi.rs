//! The OpenAPI document, built from the same declarations as the router.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi as Document, Ref, ResponseBuilder};

use super::router::build_api_routes;
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Semestra",
        description = "Dates are in the tenant's time zone. A JSON write may carry an `Idempotency-Key` header: \
            a replay returns the first successful result and changes nothing."
    ),
    components(schemas(Problem)),
    security(("accessToken" = [])),
)]
struct ApiDescription;

pub fn build_document() -> Document {
    let mut document = ApiDescription::openapi().merge_from(build_api_routes().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("accessToken", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));
    add_problem_responses(&mut document);
    document
}

fn add_problem_responses(document: &mut Document) {
    let response = ResponseBuilder::new()
        .description("An error; `code` gives the reason.")
        .content(PROBLEM_CONTENT_TYPE, Content::new(Some(Ref::from_schema_name("Problem"))))
        .build();
    document.components.get_or_insert_default().responses.insert("Problem".to_owned(), response.into());

    for item in document.paths.paths.values_mut() {
        let operations = [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), Ref::from_response_name("Problem").into());
        }
    }
}

use std::time::Duration;

use axum::Router;
use axum::extract::Request;
use axum::http::header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS};
use axum::http::{HeaderValue, Method, Uri};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use tower_http::compression::{CompressionLayer, CompressionLevel};
use tower_http::cors::{AllowHeaders, Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;

use super::{health, idempotency};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::modules::{
    assignments, attachments, attendance, auth, content, courses, holidays, home, imports, notices, reports,
    sections, tenants, terms, timetable, transport, users,
};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const MIN_COMPRESSED_BYTES: u16 = 4096;

pub fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .merge(health::build_routes())
        .merge(assignments::routes::build_routes())
        .merge(attachments::routes::build_routes())
        .merge(attendance::routes::build_routes())
        .merge(auth::routes::build_routes())
        .merge(content::routes::build_routes())
        .merge(courses::routes::build_routes())
        .merge(holidays::routes::build_routes())
        .merge(home::routes::build_routes())
        .merge(imports::routes::build_routes())
        .merge(notices::routes::build_routes())
        .merge(reports::routes::build_routes())
        .merge(sections::routes::build_routes())
        .merge(tenants::routes::build_routes())
        .merge(terms::routes::build_routes())
        .merge(timetable::routes::build_routes())
        .merge(transport::routes::build_routes())
        .merge(users::routes::build_routes())
}

pub fn build_router(state: AppState) -> Router {
    // The query string is left out of the log, because it holds what people search for.
    let trace = TraceLayer::new_for_http().make_span_with(
        |request: &Request| tracing::info_span!("request", method = %request.method(), path = request.uri().path()),
    );
    // Any origin may call: authentication is a bearer token, which browsers never attach by themselves.
    let cors = CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(Any)
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers(Any)
        .max_age(Duration::from_secs(3600));
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(DefaultPredicate::new().and(SizeAbove::new(MIN_COMPRESSED_BYTES.into())));

    let layers = ServiceBuilder::new()
        .layer(trace)
        .layer(compression)
        .layer(cors)
        .layer(SetResponseHeaderLayer::if_not_present(CACHE_CONTROL, HeaderValue::from_static("no-store")))
        .layer(SetResponseHeaderLayer::overriding(
            X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ))
        .layer(CatchPanicLayer::custom(|_| ApiError::internal_error("the handler panicked").into_response()))
        .layer(middleware::from_fn(enforce_timeout))
        .layer(middleware::from_fn_with_state(state.clone(), idempotency::replay_stored_response));

    Router::from(build_api_routes())
        .fallback(reject_path)
        .method_not_allowed_fallback(reject_method)
        .layer(layers)
        .with_state(state)
}

/// tower-http's timeout layer answers with an empty body, which is not the API's error format.
async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.map_err(|_| {
        let detail = format!("the request took longer than {} seconds", REQUEST_TIMEOUT.as_secs());
        ApiError::new(ErrorCode::RequestTimeout, "That took too long. Try again.", detail)
    })
}

async fn reject_path(uri: Uri) -> ApiError {
    ApiError::not_found("path", uri.path())
}

async fn reject_method(method: Method, uri: Uri) -> ApiError {
    let detail = format!("path {} does not accept method {method}", uri.path());
    ApiError::new(ErrorCode::MethodNotAllowed, "The server doesn't support that request.", detail)
}

use axum::extract::{Request, State};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::file::{MAX_FILE_BYTES, build_file_size_error};
use super::models::{ImportKind, ImportQuery, ImportResult, ImportUpload, SetupCodeExportRequest};
use super::{service, workbooks};
use crate::error::ApiResult;
use crate::http::extract::{Json, Path, Query};
use crate::http::multipart::read_file_part;
use crate::http::xlsx::{XLSX_CONTENT_TYPE, XlsxFile, build_xlsx};
use crate::modules::auth::current_user::Admin;
use crate::modules::users::models::{BulkSetupCodeRequest, SetupCodeDelivery};
use crate::modules::users::setup_codes::issue_bulk_codes;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(import_users))
        .routes(routes!(import_courses))
        .routes(routes!(import_timetable))
        .routes(routes!(download_import_template))
        .routes(routes!(export_setup_codes))
}

/// Import users, matched by email.
#[utoipa::path(
    post, path = "/imports/users", tag = "imports",
    params(ImportQuery),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult)),
)]
async fn import_users(
    State(state): State<AppState>,
    caller: Admin,
    Query(query): Query<ImportQuery>,
    request: Request,
) -> ApiResult<Json<ImportResult>> {
    let file = read_file_part(request, MAX_FILE_BYTES, build_file_size_error).await?;
    service::import_file(&state.pool, &caller, ImportKind::Users, query, file).await.map(Json)
}

/// Import courses, matched by code and term.
#[utoipa::path(
    post, path = "/imports/courses", tag = "imports",
    params(ImportQuery),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult)),
)]
async fn import_courses(
    State(state): State<AppState>,
    caller: Admin,
    Query(query): Query<ImportQuery>,
    request: Request,
) -> ApiResult<Json<ImportResult>> {
    let file = read_file_part(request, MAX_FILE_BYTES, build_file_size_error).await?;
    service::import_file(&state.pool, &caller, ImportKind::Courses, query, file).await.map(Json)
}

/// Import timetable slots, matched by course, section, day and start time.
#[utoipa::path(
    post, path = "/imports/timetable", tag = "imports",
    params(ImportQuery),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportResult)),
)]
async fn import_timetable(
    State(state): State<AppState>,
    caller: Admin,
    Query(query): Query<ImportQuery>,
    request: Request,
) -> ApiResult<Json<ImportResult>> {
    let file = read_file_part(request, MAX_FILE_BYTES, build_file_size_error).await?;
    service::import_file(&state.pool, &caller, ImportKind::Timetable, query, file).await.map(Json)
}

/// Download a workbook with an import's headers and a guide to them.
#[utoipa::path(
    get, path = "/imports/{kind}/template", tag = "imports",
    params(("kind" = inline(ImportKind), Path)),
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn download_import_template(_caller: Admin, Path(kind): Path<ImportKind>) -> ApiResult<XlsxFile> {
    build_xlsx(workbooks::build_template_tables(kind)).await
}

/// Issue setup codes to the enabled users who have never signed in, as a workbook.
#[utoipa::path(
    post, path = "/imports/setup-codes", tag = "imports",
    request_body = SetupCodeExportRequest,
    responses((status = OK, body = XlsxFile, content_type = XLSX_CONTENT_TYPE)),
)]
async fn export_setup_codes(
    State(state): State<AppState>,
    caller: Admin,
    Json(SetupCodeExportRequest { role, section_id }): Json<SetupCodeExportRequest>,
) -> ApiResult<XlsxFile> {
    let request = BulkSetupCodeRequest { delivery: SetupCodeDelivery::Export, role, section_id };
    let codes = issue_bulk_codes(&state, &caller, &request).await?;
    build_xlsx(vec![workbooks::build_setup_code_table(codes, caller.time_zone)]).await
}

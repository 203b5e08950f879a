use bytes::Bytes;
use sqlx::PgPool;

use super::file::read_sheet;
use super::layout::Layout;
use super::models::{ImportKind, ImportQuery, ImportResult};
use super::report::Report;
use super::row::Row;
use super::{courses, timetable, users};
use crate::database::allow_custom_plans;
use crate::error::{ApiError, ApiResult};
use crate::modules::auth::current_user::CurrentUser;

/// A dry run makes the same writes and rolls them back, so it finds every error that saving would.
pub async fn import_file(
    pool: &PgPool,
    caller: &CurrentUser,
    kind: ImportKind,
    query: ImportQuery,
    file: Bytes,
) -> ApiResult<ImportResult> {
    let ImportQuery { dry_run, mapping } = query;
    let parse_file = move || -> ApiResult<_> {
        let mut sheet = read_sheet(&file)?;
        let layout = Layout::extract_from_sheet(&mut sheet, kind.get_fields(), &mapping)?;
        Ok((sheet, layout))
    };
    let (sheet, layout) =
        tokio::task::spawn_blocking(parse_file).await.map_err(ApiError::internal_error)??;

    let mut report = Report::new(&sheet, &layout);
    let rows: Vec<_> = sheet.rows.iter().map(|row| Row::new(row, &layout)).collect();
    let mut transaction = pool.begin().await?;
    allow_custom_plans(&mut transaction).await?;
    match kind {
        ImportKind::Users => users::import_rows(&mut transaction, caller, rows, &mut report).await?,
        ImportKind::Courses => courses::import_rows(&mut transaction, caller, rows, &mut report).await?,
        ImportKind::Timetable => timetable::import_rows(&mut transaction, caller, rows, &mut report).await?,
    }
    let result = report.build_result(dry_run.unwrap_or(true));
    if result.saved {
        transaction.commit().await?;
    } else {
        transaction.rollback().await?;
    }
    Ok(result)
}

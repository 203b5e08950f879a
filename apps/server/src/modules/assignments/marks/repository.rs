use sqlx::PgConnection;
use uuid::Uuid;

use super::models::MarksColumn;
use crate::error::ApiResult;

pub async fn list_columns(connection: &mut PgConnection, course_id: Uuid) -> ApiResult<Vec<MarksColumn>> {
    let columns = sqlx::query_as!(
        MarksColumn,
        "SELECT id, title, due_at, max_marks FROM assignments WHERE course_id = $1 ORDER BY due_at, id",
        course_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(columns)
}

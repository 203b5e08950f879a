mod deletion;
mod editing;
mod listing;
mod memberships;

use sqlx::PgPool;
use uuid::Uuid;

use crate::support::College;

async fn insert_route(college: &College, is_deleted: bool) -> Uuid {
    sqlx::query_scalar(
        "INSERT INTO routes (id, tenant_id, name, stop_names, deleted_at)
         VALUES (gen_random_uuid(), $1, 'North', '{}', CASE WHEN $2 THEN now() END) RETURNING id",
    )
    .bind(college.id)
    .bind(is_deleted)
    .fetch_one(&college.app.pool)
    .await
    .unwrap()
}

async fn count_rows(pool: &PgPool, query: &'static str) -> i64 {
    sqlx::query_scalar(query).fetch_one(pool).await.unwrap()
}

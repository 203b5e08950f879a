use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{Boarding, Rider};
use crate::error::ApiResult;
use crate::http::page::{Page, PageQuery};
use crate::modules::transport::buses::models::Bus;

/// Selects `Boarding` rows; `$clauses` continues the statement after its joins.
macro_rules! query_boardings {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Boarding,
            "SELECT b.id, b.tenant_id, b.bus_id, buses.number AS bus_number, b.route_id, routes.name AS route_name,
                    b.student_id, b.scanned_at, b.date, b.manual
             FROM boardings b JOIN buses ON buses.id = b.bus_id JOIN routes ON routes.id = b.route_id "
                + $clauses,
            $($argument),+
        )
    };
}

/// Returns false, and stores nothing, if the boarding repeats another.
pub async fn insert_boarding(connection: &mut PgConnection, boarding: &Boarding) -> ApiResult<bool> {
    let result = sqlx::query!(
        "INSERT INTO boardings (id, tenant_id, bus_id, route_id, student_id, scanned_at, date, manual)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT ON CONSTRAINT boardings_repeat DO NOTHING",
        boarding.id,
        boarding.tenant_id,
        boarding.bus_id,
        boarding.route_id,
        boarding.student_id,
        boarding.scanned_at,
        boarding.date,
        boarding.manual,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// The stored boarding that `repeat` repeats.
pub async fn get_repeated_boarding(connection: &mut PgConnection, repeat: &Boarding) -> ApiResult<Boarding> {
    let query = query_boardings!(
        "WHERE b.student_id = $1 AND b.bus_id = $2 AND get_repeat_period(b.scanned_at) && get_repeat_period($3) LIMIT 1",
        repeat.student_id,
        repeat.bus_id,
        repeat.scanned_at,
    );
    Ok(query.fetch_one(connection).await?)
}

/// Latest first.
pub async fn list_student_boardings(
    connection: &mut PgConnection,
    student_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Boarding>> {
    let (before_scanned_at, before_id) = page.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let query = query_boardings!(
        "WHERE b.student_id = $1 AND ($2::timestamptz IS NULL OR (b.scanned_at, b.id) < ($2, $3))
         ORDER BY b.scanned_at DESC, b.id DESC LIMIT $4",
        student_id,
        before_scanned_at,
        before_id,
        page.get_row_limit(),
    );
    Ok(page.build_page(query.fetch_all(connection).await?, |boarding| (boarding.scanned_at, boarding.id)))
}

/// Latest first.
pub async fn list_tenant_boardings(
    connection: &mut PgConnection,
    tenant_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Boarding>> {
    let cursor = page.decode_cursor::<(NaiveDate, DateTime<Utc>, Uuid)>()?;
    let query = query_boardings!(
        "WHERE b.tenant_id = $1 AND b.date <= coalesce($2::date, 'infinity')
           AND ($2 IS NULL OR (b.date, b.scanned_at, b.id) < ($2, $3, $4))
         ORDER BY b.date DESC, b.scanned_at DESC, b.id DESC LIMIT $5",
        tenant_id,
        cursor.map(|(date, _, _)| date),
        cursor.map(|(_, scanned_at, _)| scanned_at),
        cursor.map(|(_, _, id)| id),
        page.get_row_limit(),
    );
    let rows = query.fetch_all(connection).await?;
    Ok(page.build_page(rows, |boarding| (boarding.date, boarding.scanned_at, boarding.id)))
}

pub async fn list_riders(connection: &mut PgConnection, bus: &Bus, date: NaiveDate) -> ApiResult<Vec<Rider>> {
    let students = sqlx::query!(
        "SELECT id, name, roll_number FROM users
         WHERE (route_id = $1 AND role = 'student' AND NOT disabled)
            OR id = ANY(ARRAY(SELECT student_id FROM boardings WHERE bus_id = $2 AND date = $3))
         ORDER BY name, id",
        bus.route_id,
        bus.id,
        date,
    )
    .fetch_all(&mut *connection)
    .await?;
    let student_ids: Vec<Uuid> = students.iter().map(|student| student.id).collect();
    let mut boardings = query_boardings!(
        "WHERE b.tenant_id = $1 AND b.date = $2 AND b.student_id = ANY($3) ORDER BY b.scanned_at",
        bus.tenant_id,
        date,
        &student_ids,
    )
    .fetch_all(connection)
    .await?;

    let riders = students.into_iter().map(|student| Rider {
        boardings: boardings.extract_if(.., |boarding| boarding.student_id == student.id).collect(),
        student_id: student.id,
        name: student.name,
        roll_number: student.roll_number,
    });
    Ok(riders.collect())
}

pub async fn count_boarded_students(
    connection: &mut PgConnection,
    bus_id: Uuid,
    date: NaiveDate,
) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        r#"SELECT count(DISTINCT student_id) AS "count!" FROM boardings WHERE bus_id = $1 AND date = $2"#,
        bus_id,
        date,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn count_month_days(
    connection: &mut PgConnection,
    student_id: Uuid,
    today: NaiveDate,
) -> ApiResult<i64> {
    let query = sqlx::query_scalar!(
        r#"SELECT count(DISTINCT date) AS "count!" FROM boardings
           WHERE student_id = $1 AND date >= date_trunc('month', $2::date::timestamp)"#,
        student_id,
        today,
    );
    Ok(query.fetch_one(connection).await?)
}

pub async fn find_student_route_id(
    connection: &mut PgConnection,
    student_id: Uuid,
) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!("SELECT route_id FROM users WHERE id = $1", student_id)
        .fetch_one(connection)
        .await?)
}

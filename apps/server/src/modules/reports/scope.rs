//! The filter that all reports share, and the records that it lets a caller see.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::modules::attendance::course::repository::require_tenant_section;
use crate::modules::auth::current_user::CurrentUser;
use crate::modules::courses::access::require_course_staff;
use crate::modules::users::models::Role;
use crate::values::LocalDate;

const FIRST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2000, 1, 1).unwrap();
const LAST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2100, 12, 31).unwrap();

/// Without `termId`, `courseId` or a date, a report covers the courses that run today.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReportFilter {
    pub term_id: Option<Uuid>,
    /// Inclusive.
    #[param(value_type = Option<NaiveDate>)]
    pub from: Option<LocalDate>,
    /// Inclusive.
    #[param(value_type = Option<NaiveDate>)]
    pub to: Option<LocalDate>,
    pub section_id: Option<Uuid>,
    pub course_id: Option<Uuid>,
}

/// A filter whose ids have been checked against the caller's tenant and role.
pub struct ReportScope {
    /// For faculty, only courses that they teach.
    pub course_ids: Vec<Uuid>,
    pub section_id: Option<Uuid>,
    pub from: NaiveDate,
    pub to: NaiveDate,
    /// False when `from` and `to` are the bounds of all supported dates.
    pub has_dates: bool,
    /// The first instant of `from`.
    pub starts_at: DateTime<Utc>,
    /// The first instant after `to`.
    pub ends_at: DateTime<Utc>,
    /// The date on which a student's section is read, once it is clamped to the course's period.
    pub membership_date: NaiveDate,
}

pub async fn resolve_scope(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &ReportFilter,
) -> ApiResult<ReportScope> {
    let from = filter.from.map_or(FIRST_DATE, |date| date.0);
    let to = filter.to.map_or(LAST_DATE, |date| date.0);
    if from > to {
        let title = "The last date can't be before the first.";
        return Err(ApiError::invalid_field("to", title, format!("to {to} is before from {from}")));
    }
    if let Some(term_id) = filter.term_id {
        sqlx::query_scalar!("SELECT id FROM terms WHERE id = $1 AND tenant_id = $2", term_id, user.tenant_id)
            .fetch_optional(pool)
            .await?
            .ok_or_else(|| ApiError::not_found("termId", term_id))?;
    }
    if let Some(section_id) = filter.section_id {
        require_tenant_section(pool, user, section_id).await?;
    }
    if let Some(course_id) = filter.course_id {
        require_course_staff(pool, user, course_id).await?;
    }

    let has_dates = filter.from.is_some() || filter.to.is_some();
    let is_current_only = !has_dates && filter.term_id.is_none() && filter.course_id.is_none();
    let course_ids = sqlx::query_scalar!(
        "SELECT id FROM courses
         WHERE tenant_id = $1 AND deleted_at IS NULL
           AND ($2::uuid IS NULL OR term_id = $2) AND ($3::uuid IS NULL OR id = $3)
           AND ($4::date IS NULL OR period @> $4)
           AND ($5::uuid IS NULL OR id IN (SELECT course_id FROM course_faculty WHERE faculty_id = $5))",
        user.tenant_id,
        filter.term_id,
        filter.course_id,
        is_current_only.then_some(user.today),
        (user.role != Role::Admin).then_some(user.id),
    )
    .fetch_all(pool)
    .await?;
    Ok(ReportScope {
        course_ids,
        section_id: filter.section_id,
        from,
        to,
        has_dates,
        starts_at: get_day_start(from, user.time_zone),
        ends_at: get_day_start(to + TimeDelta::days(1), user.time_zone),
        membership_date: to.min(user.today),
    })
}

/// Midnight, or the first hour after it if a change of UTC offset skips midnight.
fn get_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    (0..)
        .map(|hour| date.and_time(NaiveTime::MIN) + TimeDelta::hours(hour))
        .find_map(|time| time.and_local_timezone(time_zone).earliest())
        .expect("a gap in local time is finite")
        .to_utc()
}

use rand::prelude::*;
use semestra_server::modules::attendance::summary::models::{
    count_classes_to_attend, count_classes_to_spare,
};
use sqlx::PgPool;

use super::{Sheet, create_lab_section, execute_sql};
use crate::support::College;

const SEED: u64 = 20_270_111;

/// Counts the totals rows that differ from a recount, in either direction.
const COUNT_MISMATCHES: &str = "
    WITH recount AS (
        SELECT course_id, student_id, section_id, date,
               count(*) FILTER (WHERE status <> 'absent') AS attended_count, count(*) AS total_count
        FROM attendance_records GROUP BY course_id, GROUPING SETS ((student_id), (section_id, date))
    ), stored AS (
        SELECT course_id, student_id, NULL::uuid, NULL::date, attended_count, total_count
        FROM attendance_student_totals WHERE (attended_count, total_count) <> (0, 0)
        UNION ALL
        SELECT course_id, NULL, section_id, date, attended_count, total_count
        FROM attendance_sheet_totals WHERE (attended_count, total_count) <> (0, 0)
    )
    SELECT count(*) FROM ((TABLE recount EXCEPT ALL TABLE stored) UNION ALL (TABLE stored EXCEPT ALL TABLE recount)) d";

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn totals_equal_a_recount_after_random_changes(pool: PgPool) {
    let college = College::new(pool).await;
    let class = college.create_class("CS301").await;
    let lab_id = create_lab_section(&college, &class).await;
    let mut rosters = [(class.section_id, vec![class.student.id]), (lab_id, vec![class.student.id])];
    for (section_id, student_ids) in &mut rosters {
        for name in ["Omar Ali", "Mei Lin", "Divya Pillai"] {
            student_ids.push(college.create_student(name, *section_id).await.id);
        }
    }
    let mut random = StdRng::seed_from_u64(SEED);

    for step in 0..60 {
        let (section_id, student_ids) = rosters.choose(&mut random).unwrap();
        if random.random_bool(0.1) {
            let student_id = *student_ids.choose(&mut random).unwrap();
            execute_sql(&college, "DELETE FROM attendance_records WHERE student_id = $1", student_id).await;
        } else {
            let date = format!("2027-01-{:02}", random.random_range(8..=11));
            let statuses: Vec<_> = student_ids[..random.random_range(1..=student_ids.len())]
                .iter()
                .map(|&id| (id, *["present", "absent", "late"].choose(&mut random).unwrap()))
                .collect();
            let sheet = Sheet { section_id: *section_id, ..Sheet::new(&class, &date) };
            sheet.save_statuses(&class.faculty, &statuses).await;
        }

        let mismatch_count: i64 =
            sqlx::query_scalar(COUNT_MISMATCHES).fetch_one(&college.app.pool).await.unwrap();
        assert_eq!(mismatch_count, 0, "step {step} with seed {SEED}");
    }
}

fn list_cases() -> impl Iterator<Item = (i64, i64, i64)> {
    (0..=20).flat_map(|total| {
        (0..=total)
            .flat_map(move |attended| [0, 1, 67, 75, 99, 100].map(|minimum| (attended, total, minimum)))
    })
}

#[test]
fn classes_to_attend_match_a_search() {
    for (attended, total, minimum) in list_cases() {
        let expected = (0..5000).find(|count| 100 * (attended + count) >= minimum * (total + count));
        assert_eq!(
            count_classes_to_attend(attended, total, minimum),
            expected,
            "{attended}/{total} {minimum}%"
        );
    }
}

#[test]
fn classes_to_spare_match_a_search() {
    for (attended, total, minimum) in list_cases() {
        let expected = (0..5000).find(|count| 100 * attended < minimum * (total + count + 1));
        assert_eq!(
            count_classes_to_spare(attended, total, minimum),
            expected,
            "{attended}/{total} {minimum}%"
        );
    }
}

use std::io::Cursor;

use calamine::{Reader, Xlsx};
use serde_json::json;
use sqlx::PgPool;

use super::{get_counts, import_file, list_error_cells, preview_file, search_users};
use crate::support::{College, ResponseExt};

const ROSTER: &str =
    "Name,Email,Roll number,Section\nAsha Rao,asha@rvc.edu,1,CSE A\nBen Lee,ben@rvc.edu,2,cse a\n";

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn previews_by_default_and_saves_nothing(pool: PgPool) {
    let college = College::new(pool).await;

    let result = preview_file(&college, "users", ROSTER).await;

    assert_eq!(get_counts(&result), [2, 0, 0]);
    assert_eq!(result["newSections"], json!([{ "name": "CSE A", "year": 1 }]));
    assert!(search_users(&college, "rvc.edu").await.is_empty());
    assert!(college.admin.get("/sections").await.get_items().is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn creates_students_in_a_new_section(pool: PgPool) {
    let college = College::new(pool).await;

    import_file(&college, "users", ROSTER).await;

    let user = &search_users(&college, "asha").await[0];
    assert_eq!([&user["role"], &user["rollNumber"], &user["sectionName"]], ["student", "1", "CSE A"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn repeating_an_import_changes_nothing(pool: PgPool) {
    let college = College::new(pool).await;
    import_file(&college, "users", ROSTER).await;

    assert_eq!(get_counts(&import_file(&college, "users", ROSTER).await), [0, 0, 2]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn reports_each_error_and_saves_nothing(pool: PgPool) {
    let college = College::new(pool).await;
    let file = "Full name,E-mail,Role,Route\nAsha,asha@rvc.edu,,\n\n,ben,dean,North\nAsha,ASHA@rvc.edu,,\n";

    let result = import_file(&college, "users", file).await;

    let expected_cells = [(4, "E-mail"), (4, "Full name"), (4, "Route"), (4, "Role"), (5, "E-mail")];
    assert_eq!(list_error_cells(&result), expected_cells);
    assert_eq!(get_counts(&result), [0, 0, 0]);
    assert!(search_users(&college, "asha").await.is_empty());
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn an_absent_role_column_keeps_the_role(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera").await;

    import_file(&college, "users", format!("name,email\nMeera Nair,{}\n", faculty.email)).await;

    let user = &search_users(&college, "meera").await[0];
    assert_eq!([&user["name"], &user["role"]], ["Meera Nair", "faculty"]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn moves_a_student_without_a_name_column(pool: PgPool) {
    let college = College::new(pool).await;
    import_file(&college, "users", ROSTER).await;

    let result = import_file(&college, "users", "email,section\nasha@rvc.edu,CSE B\n").await;

    assert_eq!(result["changes"][0]["details"], json!(["Section: CSE A → CSE B"]));
    assert_eq!(search_users(&college, "asha").await[0]["sectionName"], "CSE B");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn joins_first_and_last_names(pool: PgPool) {
    let college = College::new(pool).await;
    import_file(&college, "users", "firstname,lastname,email\nTom,Jones,tom@rvc.edu\n").await;

    assert_eq!(search_users(&college, "tom").await[0]["name"], "Tom Jones");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn never_returns_a_password(pool: PgPool) {
    let college = College::new(pool).await;

    let result = preview_file(&college, "users", "name,email,password\nTom,tom@rvc.edu,hunter22\n").await;

    assert_eq!(result["ignoredColumns"], json!([{ "index": 2, "header": "password", "isPassword": true }]));
    assert!(!result.to_string().contains("hunter22"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_to_map_a_password_column(pool: PgPool) {
    let college = College::new(pool).await;
    let file = b"email,password\ntom@rvc.edu,hunter22\n".to_vec();

    college
        .admin
        .post_file("/imports/users?mapping=name:1", file)
        .await
        .assert_problem(422, "validation_failed");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn asks_for_a_required_column_that_is_not_recognised(pool: PgPool) {
    let college = College::new(pool).await;

    let result = preview_file(&college, "users", "Name,Correo\nAsha,asha@rvc.edu\n").await;

    assert_eq!(result["unresolvedFields"], json!([{ "field": "email", "label": "Email" }]));
    assert_eq!(list_error_cells(&result), [(1, "Email")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn uses_the_mapped_columns(pool: PgPool) {
    let college = College::new(pool).await;
    let file = b"Nombre,Correo\nAsha,asha@rvc.edu\n".to_vec();

    let result = college.admin.post_file("/imports/users?mapping=name:0,email:1", file).await.get_body();

    assert_eq!(get_counts(&result), [1, 0, 0]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn refuses_to_demote_the_last_admin(pool: PgPool) {
    let college = College::new(pool).await;

    let result =
        import_file(&college, "users", format!("email,role\n{},faculty\n", college.admin.email)).await;

    assert_eq!(list_error_cells(&result), [(2, "role")]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn does_not_match_another_tenants_user(pool: PgPool) {
    let college = College::new(pool).await;
    let other_college = college.app.create_college("OTH").await;

    let result =
        import_file(&college, "users", format!("name,email\nTom,{}\n", other_college.admin.email)).await;

    assert_eq!(get_counts(&result), [1, 0, 0]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_admins_import(pool: PgPool) {
    let college = College::new(pool).await;
    let faculty = college.create_user("faculty", "Meera").await;

    faculty.post_file("/imports/users", ROSTER.into()).await.assert_problem(403, "forbidden");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn exports_a_setup_code_that_sets_a_password(pool: PgPool) {
    let college = College::new(pool).await;
    import_file(&college, "users", ROSTER).await;

    let response = college.admin.post("/imports/setup-codes", json!({ "role": "student" })).await;

    let sheet = Xlsx::new(Cursor::new(response.as_bytes())).unwrap().worksheet_range("Setup codes").unwrap();
    let setup_code = sheet[(1, 4)].to_string();
    let body = json!({ "tenantId": college.id, "email": "asha@rvc.edu", "setupCode": setup_code, "password": "long enough" });
    college.app.server.post("/auth/set-password").json(&body).await.assert_status_success();
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn adds_a_new_student_to_their_additional_sections(pool: PgPool) {
    let college = College::new(pool).await;

    import_file(
        &college,
        "users",
        "name,email,section,electives\nAsha,asha@rvc.edu,CSE A,\"Lab 1, CSE A, French\"\n",
    )
    .await;

    let user = &search_users(&college, "asha").await[0];
    assert_eq!(user["additionalSectionIds"].as_array().unwrap().len(), 2);
}

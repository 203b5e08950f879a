use std::process::{Command, Output};

use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};

use crate::support::{College, ResponseExt, TestApp};

const CREATE_TENANT: &str = "create-tenant --code rvc --name Riverside --country IN --time-zone Asia/Kolkata \
    --api-base-url https://rvc.example/ --admin-email priya@rvc.example --admin-name Priya";

fn run_command(app: &TestApp, arguments: &str) -> Output {
    Command::new(env!("CARGO_BIN_EXE_semestra-server"))
        .args(arguments.split_whitespace())
        .env("DATABASE_URL", app.pool.connect_options().to_url_lossy().as_str())
        .output()
        .unwrap()
}

fn get_command_result(app: &TestApp, arguments: &str) -> Value {
    let output = run_command(app, arguments);
    assert!(output.status.success(), "{}", String::from_utf8_lossy(&output.stderr));
    serde_json::from_slice(&output.stdout).unwrap()
}

async fn set_admin_password(app: &TestApp, tenant_id: &Value, setup_code: &Value) -> Value {
    // The command dates its code by the system clock.
    app.clock.set_time(&chrono::Utc::now().to_rfc3339());
    let body = json!({"tenantId": tenant_id, "email": "priya@rvc.example", "setupCode": setup_code, "password": "a long password"});
    app.server.post("/auth/set-password").json(&body).await.get_body()
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn created_tenant_has_an_admin_with_a_setup_code(pool: PgPool) {
    let app = TestApp::new(pool);

    let created = get_command_result(&app, CREATE_TENANT);

    let result = set_admin_password(&app, &created["tenantId"], &created["setupCode"]).await;
    assert_eq!(result["user"]["role"], "admin");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn directory_needs_no_sign_in(pool: PgPool) {
    let app = TestApp::new(pool);
    let created = get_command_result(&app, CREATE_TENANT);

    let tenants = app.server.get("/tenants").await.get_items();

    let expected = json!({
        "id": created["tenantId"], "code": "RVC", "name": "Riverside", "apiBaseUrl": "https://rvc.example",
        "country": "IN", "timeZone": "Asia/Kolkata", "active": true,
    });
    assert_eq!(tenants, [expected]);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn duplicate_code_fails_the_command(pool: PgPool) {
    let college = College::new(pool).await;

    let output = run_command(&college.app, CREATE_TENANT);

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("Another institution has this code."));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn directory_entry_can_be_added_and_moved(pool: PgPool) {
    let app = TestApp::new(pool);
    let arguments = "add-directory-entry --id 00000000-0000-4000-8000-000000000001 --code HIT --name Hillcrest \
        --country GB --time-zone Europe/London --api-base-url https://old.example";
    get_command_result(&app, arguments);

    get_command_result(&app, "edit-tenant --code hit --api-base-url https://new.example");

    assert_eq!(app.server.get("/tenants").await.get_items()[0]["apiBaseUrl"], "https://new.example");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deactivated_tenant_is_visible_only_to_the_operator(pool: PgPool) {
    let college = College::new(pool).await;

    get_command_result(&college.app, "edit-tenant --code RVC --deactivate");

    assert!(college.app.server.get("/tenants").await.get_items().is_empty());
    college.admin.get("/me").await.assert_problem(401, "unauthenticated");
    assert_eq!(get_command_result(&college.app, "list-tenants")["items"][0]["active"], false);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn locked_out_admin_gets_a_new_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let created = get_command_result(&app, CREATE_TENANT);

    let issued = get_command_result(&app, "issue-setup-code --code RVC --email priya@rvc.example");

    assert_eq!(
        set_admin_password(&app, &created["tenantId"], &issued["setupCode"]).await["user"]["name"],
        "Priya"
    );
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn admin_changes_the_settings(pool: PgPool) {
    let college = College::new(pool).await;
    let changes =
        json!({"timeZone": "America/Chicago", "country": "US", "region": "TX", "attendanceMinimum": 80});

    college.admin.patch("/tenant", changes.clone()).await.assert_status_ok();

    let tenant = &college.admin.get("/me").await.get_body()["tenant"];
    for (field, expected) in changes.as_object().unwrap() {
        assert_eq!(&tenant[field], expected);
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn changing_the_country_clears_the_region(pool: PgPool) {
    let college = College::new(pool).await;
    college.admin.patch("/tenant", json!({"region": "KA"})).await.assert_status_ok();

    let tenant = college.admin.patch("/tenant", json!({"country": "GB"})).await.get_body();

    assert_eq!(tenant["region"], json!(null));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_settings_are_field_errors(pool: PgPool) {
    let college = College::new(pool).await;

    for (field, value) in [
        ("timeZone", json!("Mars/Olympus")),
        ("country", json!("India")),
        ("region", json!("TX")),
        ("attendanceMinimum", json!(101)),
    ] {
        let problem = college
            .admin
            .patch("/tenant", json!({field: value}))
            .await
            .assert_problem(422, "validation_failed");
        assert!(problem["fieldErrors"][field].is_string(), "{problem}");
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn time_zones_carry_their_current_offset(pool: PgPool) {
    let college = College::new(pool).await;

    let zones = college.admin.get("/time-zones").await.get_items();

    assert!(zones.contains(&json!({"name": "Asia/Kolkata", "utcOffset": "+05:30"})));
}

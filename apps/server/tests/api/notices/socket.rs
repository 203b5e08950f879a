use axum_test::{TestServer, TestWebSocket, WsMessage};
use semestra_server::http::router::build_router;
use semestra_server::modules::notices::listener::start_listener;
use semestra_server::modules::notices::relay::publish_notices;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{announce_to_everyone, send_announcement};
use crate::support::{College, ResponseExt, TestApp, TestUser};

const GOING_AWAY: u16 = 1001;
const POLICY_VIOLATION: u16 = 1008;
const RECONNECT: u16 = 1012;
const UNAUTHENTICATED: u16 = 4401;

/// A second server on the college's database, which holds the sockets.
struct Replica {
    app: TestApp,
    server: TestServer,
}

impl Replica {
    async fn start(college: &College) -> Self {
        let app = TestApp::new(college.app.pool.clone());
        start_listener(app.state.clone()).await.unwrap();
        let server = TestServer::builder().http_transport().build(build_router(app.state.clone()));
        Self { app, server }
    }

    async fn open_socket(&self, first_message: Value) -> TestWebSocket {
        let mut socket = self.server.get_websocket("/notices/socket").await.into_websocket().await;
        socket.send_json(&first_message).await;
        socket
    }

    async fn connect_user(&self, user: &TestUser) -> TestWebSocket {
        let mut socket = self.open_socket(json!({"accessToken": user.get_access_token()})).await;
        socket.assert_receive_json(&json!({"type": "ready"})).await;
        socket
    }
}

impl Drop for Replica {
    fn drop(&mut self) {
        self.app.state.shutdown.cancel();
    }
}

async fn connect_student(pool: PgPool) -> (College, Replica, TestUser, TestWebSocket) {
    let college = College::new(pool).await;
    let replica = Replica::start(&college).await;
    let student = college.create_user("student", "Asha Rao").await;
    let socket = replica.connect_user(&student).await;
    (college, replica, student, socket)
}

async fn receive_notice_title(college: &College, socket: &mut TestWebSocket) -> Value {
    publish_notices(&college.app.pool).await.unwrap();
    socket.receive_json::<Value>().await["notice"]["title"].clone()
}

async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    match socket.receive_message().await {
        WsMessage::Close(Some(frame)) => frame.code.into(),
        message => panic!("expected a close frame, received {message:?}"),
    }
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn notice_created_on_one_replica_reaches_a_socket_on_another(pool: PgPool) {
    let (college, _replica, _, mut socket) = connect_student(pool).await;

    announce_to_everyone(&college, "Sports day").await;

    assert_eq!(receive_notice_title(&college, &mut socket).await, "Sports day");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn socket_receives_no_notice_of_another_user(pool: PgPool) {
    let (college, _replica, _, mut socket) = connect_student(pool).await;
    college.create_user("faculty", "Meera Nair").await;

    send_announcement(&college, "Salaries", json!({"type": "role", "role": "faculty"})).await.get_body();
    publish_notices(&college.app.pool).await.unwrap();
    announce_to_everyone(&college, "Sports day").await;

    assert_eq!(receive_notice_title(&college, &mut socket).await, "Sports day");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn audience_larger_than_one_notify_payload_is_delivered(pool: PgPool) {
    let (college, _replica, _, mut socket) = connect_student(pool).await;
    sqlx::query(
        "INSERT INTO users (id, tenant_id, role, name, email, created_at)
         SELECT gen_random_uuid(), $1, 'student', 'Student', n || '@college.example', now()
         FROM generate_series(1, 500) n",
    )
    .bind(college.id)
    .execute(&college.app.pool)
    .await
    .unwrap();

    announce_to_everyone(&college, "Sports day").await;

    assert_eq!(receive_notice_title(&college, &mut socket).await, "Sports day");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn invalid_token_is_refused(pool: PgPool) {
    let replica = Replica::start(&College::new(pool).await).await;

    let mut socket = replica.open_socket(json!({"accessToken": "invalid"})).await;

    assert_eq!(receive_close_code(&mut socket).await, UNAUTHENTICATED);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn first_message_without_a_token_is_refused(pool: PgPool) {
    let replica = Replica::start(&College::new(pool).await).await;

    let mut socket = replica.open_socket(json!({})).await;

    assert_eq!(receive_close_code(&mut socket).await, POLICY_VIOLATION);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn request_without_an_upgrade_is_a_problem_document(pool: PgPool) {
    TestApp::new(pool).server.get("/notices/socket").await.assert_problem(400, "malformed_request");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn disabling_the_user_closes_the_socket(pool: PgPool) {
    let (college, _replica, student, mut socket) = connect_student(pool).await;

    college.admin.patch(&format!("/users/{}", student.id), json!({"disabled": true})).await.get_body();

    assert_eq!(receive_close_code(&mut socket).await, RECONNECT);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ending_the_session_closes_the_socket(pool: PgPool) {
    let (college, _replica, _, mut socket) = connect_student(pool).await;

    sqlx::query("DELETE FROM sessions").execute(&college.app.pool).await.unwrap();

    assert_eq!(receive_close_code(&mut socket).await, RECONNECT);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn deactivating_the_tenant_closes_the_socket(pool: PgPool) {
    let (college, _replica, _, mut socket) = connect_student(pool).await;

    sqlx::query("UPDATE tenants SET active = false").execute(&college.app.pool).await.unwrap();

    assert_eq!(receive_close_code(&mut socket).await, RECONNECT);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn shutdown_closes_the_socket(pool: PgPool) {
    let (_college, replica, _, mut socket) = connect_student(pool).await;

    replica.app.state.shutdown.cancel();

    assert_eq!(receive_close_code(&mut socket).await, GOING_AWAY);
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn lost_listener_connection_makes_clients_reconnect_and_delivery_resumes(pool: PgPool) {
    let (college, replica, student, mut socket) = connect_student(pool).await;

    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'semestra-listener'",
    )
    .execute(&college.app.pool)
    .await
    .unwrap();

    assert_eq!(receive_close_code(&mut socket).await, RECONNECT);
    let mut socket = replica.connect_user(&student).await;
    announce_to_everyone(&college, "Sports day").await;
    assert_eq!(receive_notice_title(&college, &mut socket).await, "Sports day");
}

//! Two tenants in a database that returns to its initial state after every request.

use axum_test::multipart::{MultipartForm, Part};
use image::ImageFormat;
use serde_json::Value;
use sqlx::{Connection, PgPool};

use super::caller::Caller;
use super::fixture::Fixture;
use super::table::fill_placeholders;
use crate::support::{TestApp, build_photo};

pub struct Sandbox {
    app: TestApp,
    pub own: Fixture,
    pub foreign: Fixture,
}

pub struct Outcome {
    pub status: u16,
    pub error_code: Option<String>,
    pub body: String,
}

impl Sandbox {
    pub async fn new(pool: PgPool) -> Self {
        let options = pool.connect_options().as_ref().clone();
        let app = TestApp::new(pool.options().clone().max_connections(1).connect_lazy_with(options));
        let own = Fixture::new(&app, "OWN").await;
        let foreign = Fixture::new(&app, "FOREIGN").await;

        // The pool's only connection stays in a transaction, so the server's transactions become savepoints.
        let mut connection = app.pool.acquire().await.unwrap();
        std::mem::forget(connection.begin().await.unwrap());
        sqlx::raw_sql("SAVEPOINT initial_state").execute(&mut *connection).await.unwrap();
        Self { app, own, foreign }
    }

    /// Sends `request`, a row's request, with the own tenant's values for its placeholders.
    pub async fn send_request(&self, caller: Caller, request: &str) -> Outcome {
        let request = fill_placeholders(request, &self.own);
        let (method, url_and_body) = request.split_once(' ').unwrap();
        let (url, body) = url_and_body.split_once(' ').unwrap();

        let mut request = self.app.server.method(method.parse().unwrap(), url);
        let token = match caller {
            Caller::ForeignAdmin => self.foreign.find_token(Caller::Admin),
            _ => self.own.find_token(caller),
        };
        if let Some(token) = token {
            request = request.authorization_bearer(token);
        }
        let response = match body.split_once(' ') {
            _ if body.is_empty() => request,
            _ if body == "photo" => request.multipart(build_form(build_photo(8, 8, ImageFormat::Jpeg))),
            Some(("csv", lines)) => request.multipart(build_form(lines.replace(r"\n", "\n").into_bytes())),
            _ => request.text(body).content_type("application/json"),
        }
        .await;
        sqlx::raw_sql("ROLLBACK TO initial_state").execute(&self.app.pool).await.unwrap();

        let status = response.status_code();
        let error_code =
            (!status.is_success()).then(|| response.json::<Value>()["code"].as_str().unwrap().to_owned());
        Outcome { status: status.as_u16(), error_code, body: response.text() }
    }

    pub async fn close(self) {
        self.app.pool.close().await;
    }
}

fn build_form(file: Vec<u8>) -> MultipartForm {
    MultipartForm::new().add_part("file", Part::bytes(file).file_name("upload"))
}

//! Fixtures, inserted with SQL so that a feature's tests do not depend on other features' routes.

use sqlx::PgPool;
use uuid::Uuid;

use super::{TestApp, TestUser};

/// A tenant in India (Asia/Kolkata) with one admin.
pub struct College {
    pub id: Uuid,
    pub admin: TestUser,
    pub app: TestApp,
}

/// A course without a term, with one faculty member and one section of one student.
pub struct Class {
    pub course_id: Uuid,
    pub section_id: Uuid,
    pub faculty: TestUser,
    pub student: TestUser,
}

impl TestApp {
    pub async fn create_college(&self, code: &str) -> College {
        let id = Uuid::now_v7();
        sqlx::query(
            "INSERT INTO tenants (id, code, name, api_base_url, country, time_zone)
             VALUES ($1, $2, $2 || ' College', 'https://college.example', 'IN', 'Asia/Kolkata')",
        )
        .bind(id)
        .bind(code)
        .execute(&self.pool)
        .await
        .unwrap();
        College { id, admin: insert_user(self, id, "admin", "Priya Desai").await, app: self.clone() }
    }
}

impl College {
    pub async fn new(pool: PgPool) -> Self {
        TestApp::new(pool).create_college("RVC").await
    }

    pub async fn create_user(&self, role: &str, name: &str) -> TestUser {
        insert_user(&self.app, self.id, role, name).await
    }

    pub async fn create_student(&self, name: &str, section_id: Uuid) -> TestUser {
        let student = self.create_user("student", name).await;
        self.add_membership(&student, section_id, true, "(,)").await;
        student
    }

    /// `period` is a PostgreSQL date range, such as `[2027-01-04,)`.
    pub async fn add_membership(&self, student: &TestUser, section_id: Uuid, is_primary: bool, period: &str) {
        sqlx::query(
            "INSERT INTO section_memberships (tenant_id, student_id, section_id, is_primary, period, created_on)
             VALUES ($1, $2, $3, $4, $5::daterange, $6)",
        )
        .bind(self.id)
        .bind(student.id)
        .bind(section_id)
        .bind(is_primary)
        .bind(period)
        .bind(self.app.state.clock.now().date_naive())
        .execute(&self.app.pool)
        .await
        .unwrap();
    }

    pub async fn create_section(&self, name: &str) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO sections (id, tenant_id, name, year) VALUES (gen_random_uuid(), $1, $2, 1) RETURNING id",
        )
        .bind(self.id)
        .bind(name)
        .fetch_one(&self.app.pool)
        .await
        .unwrap()
    }

    /// The title is the code followed by " course".
    pub async fn create_course(&self, code: &str, faculty_ids: &[Uuid], section_ids: &[Uuid]) -> Uuid {
        let id = Uuid::now_v7();
        sqlx::query(
            "WITH course AS (INSERT INTO courses (id, tenant_id, code, title) VALUES ($1, $2, $3, $3 || ' course')),
                  faculty AS (INSERT INTO course_faculty (tenant_id, course_id, faculty_id) SELECT $2, $1, unnest($4))
             INSERT INTO course_sections (tenant_id, course_id, section_id) SELECT $2, $1, unnest($5)",
        )
        .bind(id)
        .bind(self.id)
        .bind(code)
        .bind(faculty_ids)
        .bind(section_ids)
        .execute(&self.app.pool)
        .await
        .unwrap();
        id
    }

    pub async fn create_class(&self, course_code: &str) -> Class {
        let section_id = self.create_section(&format!("{course_code} section")).await;
        let faculty = self.create_user("faculty", "Meera Nair").await;
        let student = self.create_student("Asha Rao", section_id).await;
        let course_id = self.create_course(course_code, &[faculty.id], &[section_id]).await;
        Class { course_id, section_id, faculty, student }
    }
}

async fn insert_user(app: &TestApp, tenant_id: Uuid, role: &str, name: &str) -> TestUser {
    let (id, auth_uid, session_id) = (Uuid::now_v7(), Uuid::new_v4(), Uuid::new_v4());
    let email = format!("{}@college.example", auth_uid.simple());
    sqlx::query(
        "WITH new_user AS (
             INSERT INTO users (id, tenant_id, auth_uid, role, name, email, created_at)
             VALUES ($1, $2, $3, $4::user_role, $5, $6, $7)
         )
         INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at) VALUES ($8, $1, uuid_send($8), '2100-01-01')",
    )
    .bind(id)
    .bind(tenant_id)
    .bind(auth_uid)
    .bind(role)
    .bind(name)
    .bind(&email)
    .bind(app.state.clock.now())
    .bind(session_id)
    .execute(&app.pool)
    .await
    .unwrap();
    TestUser { id, email, auth_uid, session_id, app: app.clone() }
}

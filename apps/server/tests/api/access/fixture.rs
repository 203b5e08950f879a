use std::collections::BTreeMap;

use serde_json::{Value, json};
use uuid::Uuid;

use super::caller::Caller;
use crate::support::{College, ResponseExt, TestApp, TestUser};

/// A tenant with one record of every kind.
pub struct Fixture {
    pub college: College,
    /// Record ids by the names that operations.txt uses.
    pub ids: BTreeMap<&'static str, Uuid>,
    /// Bearer tokens of the callers who belong to this tenant.
    tokens: Vec<(Caller, String)>,
}

impl Fixture {
    pub async fn new(app: &TestApp, code: &str) -> Self {
        let college = app.create_college(code).await;
        let mut fixture = Self { college, ids: BTreeMap::new(), tokens: Vec::new() };
        let student = fixture.add_class().await;
        fixture.add_transport().await;
        fixture.add_announcement(&student).await;
        fixture
    }

    pub fn find_token(&self, caller: Caller) -> Option<&str> {
        self.tokens.iter().find(|(owner, _)| *owner == caller).map(|(_, token)| token.as_str())
    }

    /// Returns the student.
    async fn add_class(&mut self) -> TestUser {
        let class = self.college.create_class("CS301").await;
        let unrelated_class = self.college.create_class("ME101").await;
        let classmate = self.college.create_student("Ravi Kumar", class.section_id).await;
        self.tokens.extend([
            (Caller::Admin, self.college.admin.get_access_token()),
            (Caller::Student, class.student.get_access_token()),
            (Caller::Classmate, classmate.get_access_token()),
            (Caller::Teacher, class.faculty.get_access_token()),
            (Caller::UnrelatedStudent, unrelated_class.student.get_access_token()),
            (Caller::UnrelatedFaculty, unrelated_class.faculty.get_access_token()),
        ]);

        let content_photo_id = class.faculty.upload_photo().await;
        let submission_photo_id = class.student.upload_photo().await;
        let assignment_id = class.create_assignment().await;
        let submission = class.student.submit_work(assignment_id, &[submission_photo_id]).await;
        let lab_section_id = self.college.create_section("Lab").await;
        self.ids.extend([
            ("student", class.student.id),
            ("classmate", classmate.id),
            ("teacher", class.faculty.id),
            ("section", class.section_id),
            ("labSection", lab_section_id),
            ("spareSection", self.college.create_section("Spare").await),
            ("course", class.course_id),
            ("spareCourse", self.college.create_course("SPARE", &[], &[class.section_id]).await),
            ("content", class.create_content("Paging", &[content_photo_id]).await),
            ("contentPhoto", content_photo_id),
            ("teacherUpload", class.faculty.upload_photo().await),
            ("assignment", assignment_id),
            ("spareAssignment", class.create_assignment().await),
            ("submission", parse_id(&submission)),
            ("submissionPhoto", submission_photo_id),
        ]);

        let term = json!({"name": "Spring", "startsOn": "2027-01-01", "endsOn": "2027-05-31"});
        let term_id = self.create_record("term", "/terms", term).await;
        let next_term = json!({"name": "Autumn", "startsOn": "2027-07-01", "endsOn": "2027-11-30"});
        self.create_record("nextTerm", "/terms", next_term).await;
        let closure = json!({"name": "Sports day", "startsOn": "2027-02-01", "endsOn": "2027-02-01"});
        self.create_record("closure", "/closures", closure).await;
        let links = json!({"termId": term_id, "sectionIds": [class.section_id, lab_section_id]});
        self.college.admin.patch(&format!("/courses/{}", class.course_id), links).await.assert_status_ok();
        let slot = json!({
            "courseId": class.course_id, "sectionId": class.section_id, "facultyId": class.faculty.id,
            "day": 1, "start": "09:00", "end": "10:00", "room": "B-204",
        });
        self.create_record("slot", "/timetable", slot).await;
        let sheet = json!({
            "courseId": class.course_id, "sectionId": class.section_id, "date": "2027-01-11", "baseUpdatedAt": null,
            "records": [{"studentId": class.student.id, "status": "absent"}],
        });
        class.faculty.put("/attendance/sheet", sheet).await.assert_status_ok();
        class.student
    }

    async fn add_transport(&mut self) {
        let student_id = self.ids["student"];
        let route_id =
            self.create_record("route", "/routes", json!({"name": "North Loop", "stops": []})).await;
        let bus_id = self.create_record("bus", "/buses", json!({"routeId": route_id, "number": "12"})).await;
        let selection = json!({"studentIds": [student_id]});
        self.college.admin.post(&format!("/routes/{route_id}/students"), selection).await.assert_status_ok();
        let boarding =
            json!({"busId": bus_id, "studentId": student_id, "scannedAt": "2027-01-11T07:42:00+05:30"});
        self.create_record("boarding", "/boardings", boarding).await;

        // Creating a display ends the caller's session.
        let second_admin = self.college.create_user("admin", "Vikram Shah").await;
        let credentials = second_admin.post(&format!("/buses/{bus_id}/displays"), json!({})).await.get_body();
        self.tokens.push((Caller::Display, credentials["displayToken"].as_str().unwrap().to_owned()));
        self.ids.insert("display", parse_id(&credentials));
    }

    async fn add_announcement(&mut self, student: &TestUser) {
        let audience = json!({"type": "sections", "sectionIds": [self.ids["section"]]});
        let announcement = json!({"title": "Fees", "body": "Due on Friday.", "audience": audience});
        self.create_record("announcement", "/announcements", announcement).await;
        self.ids.insert("notice", parse_id(&student.get("/notices").await.get_items()[0]));
    }

    async fn create_record(&mut self, name: &'static str, path: &str, body: Value) -> Uuid {
        let id = self.college.admin.post(path, body).await.get_id();
        self.ids.insert(name, id);
        id
    }
}

fn parse_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

mod courses;
mod files;
mod timetable;
mod users;

use serde_json::Value;

use crate::support::{College, ResponseExt};

async fn preview_file(college: &College, kind: &str, file: impl AsRef<[u8]>) -> Value {
    college.admin.post_file(&format!("/imports/{kind}"), file.as_ref().to_vec()).await.get_body()
}

async fn import_file(college: &College, kind: &str, file: impl AsRef<[u8]>) -> Value {
    college.admin.post_file(&format!("/imports/{kind}?dryRun=false"), file.as_ref().to_vec()).await.get_body()
}

/// Created, updated and unchanged.
fn get_counts(result: &Value) -> [u64; 3] {
    ["createdCount", "updatedCount", "unchangedCount"].map(|name| result[name].as_u64().unwrap())
}

fn list_error_cells(result: &Value) -> Vec<(u64, &str)> {
    let errors = result["rowErrors"].as_array().unwrap();
    errors.iter().map(|error| (error["row"].as_u64().unwrap(), error["column"].as_str().unwrap())).collect()
}

async fn search_users(college: &College, search: &str) -> Vec<Value> {
    college.admin.get(&format!("/users?search={search}")).await.get_items()
}

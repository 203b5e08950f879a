//! Replaces each value of each row in turn, while the rest of the request stays valid.

use serde_json::Value;
use sqlx::PgPool;

use super::format_failure;
use super::sandbox::Sandbox;
use super::table::read_rows;

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn nul_bytes_are_refused(pool: PgPool) {
    assert_replacements_are_refused(pool, |_| Some("a\0b".to_owned())).await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn huge_strings_are_refused(pool: PgPool) {
    assert_replacements_are_refused(pool, |_| Some("a".repeat(30_000))).await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn dates_in_year_1_are_refused(pool: PgPool) {
    assert_replacements_are_refused(pool, |value| replace_year(value, "0001")).await;
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn dates_in_year_9999_are_refused(pool: PgPool) {
    assert_replacements_are_refused(pool, |value| replace_year(value, "9999")).await;
}

fn replace_year(value: &str, year: &str) -> Option<String> {
    let value = value.replace("<today>", "2027-01-11");
    value.strip_prefix("2027").or(value.strip_prefix("2028")).map(|rest| format!("{year}{rest}"))
}

/// `replace_value` returns `None` for a value that it leaves alone.
async fn assert_replacements_are_refused(pool: PgPool, replace_value: fn(&str) -> Option<String>) {
    let sandbox = Sandbox::new(pool).await;

    let mut failures = Vec::new();
    // Signing out succeeds for any token.
    for row in read_rows().iter().filter(|row| !row.request.starts_with("POST /auth/logout")) {
        let Some(&caller) = row.permitted_callers.last() else { continue };
        for (name, request) in list_variants(&row.request, replace_value) {
            let outcome = sandbox.send_request(caller, &request).await;
            if !(400..500).contains(&outcome.status) {
                failures.push(format_failure(row, caller, &format!("4xx for {name}"), &outcome));
            }
        }
    }

    sandbox.close().await;
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

/// One request for each query parameter and each string in the body, with that value's name.
fn list_variants(request: &str, replace_value: fn(&str) -> Option<String>) -> Vec<(String, String)> {
    let [method, url, body] = request.splitn(3, ' ').collect::<Vec<_>>()[..] else { unreachable!() };
    let mut variants = Vec::new();
    for parameter in url.split(['?', '&']).skip(1) {
        let (name, value) = parameter.split_once('=').unwrap();
        if let Some(value) = replace_value(value) {
            let url = url.replace(parameter, &format!("{name}={}", value.replace('\0', "%00")));
            variants.push((name.to_owned(), format!("{method} {url} {body}")));
        }
    }
    let json: Value = serde_json::from_str(body).unwrap_or_default();
    for (pointer, value) in list_strings(&json, "") {
        if let Some(value) = replace_value(value) {
            let mut json = json.clone();
            *json.pointer_mut(&pointer).unwrap() = value.into();
            variants.push((pointer, format!("{method} {url} {json}")));
        }
    }
    variants
}

/// Every string in `json`, with its JSON pointer.
fn list_strings<'a>(json: &'a Value, pointer: &str) -> Vec<(String, &'a str)> {
    match json {
        Value::String(text) => vec![(pointer.to_owned(), text)],
        Value::Array(items) => items
            .iter()
            .zip(0..)
            .flat_map(|(item, index)| list_strings(item, &format!("{pointer}/{index}")))
            .collect(),
        Value::Object(fields) => fields
            .iter()
            .flat_map(|(name, field)| list_strings(field, &format!("{pointer}/{name}")))
            .collect(),
        _ => Vec::new(),
    }
}

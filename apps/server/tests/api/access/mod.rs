//! Sends every row of operations.txt as every kind of caller.

mod caller;
mod fixture;
mod invalid_values;
mod sandbox;
mod table;

use std::collections::BTreeSet;

use semestra_server::http::openapi::build_document;
use sqlx::PgPool;
use uuid::Uuid;

use self::caller::Caller;
use self::sandbox::{Outcome, Sandbox};
use self::table::{Row, format_operation, read_rows};

#[test]
fn every_operation_has_a_row() {
    let listed: BTreeSet<String> = read_rows().iter().map(|row| format_operation(&row.request)).collect();
    let document = serde_json::to_value(build_document()).unwrap();

    let mut missing = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        let names = operations
            .as_object()
            .unwrap()
            .keys()
            .map(|method| format_operation(&format!("{method} {path}")));
        missing.extend(names.filter(|name| !listed.contains(name)));
    }

    assert!(missing.is_empty(), "tests/api/access/operations.txt has no row for {missing:#?}");
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn only_permitted_callers_succeed(pool: PgPool) {
    let sandbox = Sandbox::new(pool).await;

    let mut failures = Vec::new();
    for row in read_rows() {
        for caller in Caller::ALL {
            let outcome = sandbox.send_request(caller, &row.request).await;
            if let Err(expected) = check_outcome(&sandbox, &row, caller, &outcome) {
                failures.push(format_failure(&row, caller, &expected, &outcome));
            }
        }
    }

    sandbox.close().await;
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[sqlx::test(migrator = "crate::MIGRATOR")]
async fn ids_of_another_tenant_are_refused(pool: PgPool) {
    let sandbox = Sandbox::new(pool).await;

    let mut failures = Vec::new();
    for row in read_rows() {
        for (placeholder, request) in list_foreign_requests(&sandbox, &row) {
            for &caller in row.permitted_callers.iter().filter(|&&caller| caller != Caller::Display) {
                let outcome = sandbox.send_request(caller, &request).await;
                let is_expected = if placeholder.starts_with("<new:") {
                    outcome.error_code.as_deref() == Some("duplicate_id")
                } else {
                    is_missing(&outcome) || (outcome.status == 403 && caller != Caller::Admin)
                };
                if !is_expected {
                    let expected = format!("a refusal of the foreign {placeholder}");
                    failures.push(format_failure(&row, caller, &expected, &outcome));
                }
            }
        }
    }

    sandbox.close().await;
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

/// Fails with a description of the expected outcome.
fn check_outcome(sandbox: &Sandbox, row: &Row, caller: Caller, outcome: &Outcome) -> Result<(), String> {
    let is_permitted = |caller| row.permitted_callers.contains(&caller);
    let has_record_id = sandbox.own.ids.keys().any(|name| row.request.contains(&format!("<{name}>")));
    let is_foreign_admin_call = caller == Caller::ForeignAdmin && is_permitted(Caller::Admin);

    let (is_expected, expected) = if is_foreign_admin_call && has_record_id {
        (is_missing(outcome), "404")
    } else if is_permitted(caller) || is_foreign_admin_call {
        (outcome.error_code == row.error_code, row.error_code.as_deref().unwrap_or("success"))
    } else if matches!(caller, Caller::Anonymous | Caller::Display) {
        (outcome.status == 401, "401")
    } else {
        (outcome.status == 403 || is_missing(outcome), "403 or 404")
    };
    if !is_expected {
        return Err(expected.to_owned());
    }
    // An error may quote an id from the request.
    match list_hidden_ids(sandbox, caller).iter().find(|(_, id)| outcome.body.contains(&id.to_string())) {
        Some((name, _)) if outcome.error_code.is_none() => Err(format!("a body without <{name}>")),
        _ => Ok(()),
    }
}

fn list_hidden_ids(sandbox: &Sandbox, caller: Caller) -> Vec<(&'static str, Uuid)> {
    let other_tenant = if caller == Caller::ForeignAdmin { &sandbox.own } else { &sandbox.foreign };
    let own_ids = caller.list_hidden_records().iter().map(|&name| (name, sandbox.own.ids[name]));
    own_ids.chain(other_tenant.ids.clone()).collect()
}

/// One request for each id in the row, with that id taken from the foreign tenant.
fn list_foreign_requests(sandbox: &Sandbox, row: &Row) -> Vec<(String, String)> {
    let mut requests = Vec::new();
    for (name, id) in &sandbox.foreign.ids {
        for placeholder in [format!("<{name}>"), format!("<new:{name}>")] {
            if row.request.contains(&placeholder) {
                let request = row.request.replace(&placeholder, &id.to_string());
                requests.push((placeholder, request));
            }
        }
    }
    requests
}

/// Whether the server answered as if the record did not exist. A list filter then matches nothing.
fn is_missing(outcome: &Outcome) -> bool {
    matches!(outcome.error_code.as_deref(), Some("not_found" | "attachment_missing"))
        || outcome.body == r#"{"items":[],"nextCursor":null}"#
}

fn format_failure(row: &Row, caller: Caller, expected: &str, outcome: &Outcome) -> String {
    let Outcome { status, body, .. } = outcome;
    format!("{:.100} as {caller:?}: expected {expected}, got {status} {body:.250}", row.request)
}

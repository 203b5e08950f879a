use semestra_server::http::openapi::build_document;
use serde_json::Value;

#[test]
fn committed_openapi_file_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let current = serde_json::to_value(build_document()).unwrap();

    assert!(committed == current, "openapi.json is stale: run `npm run generate`");
}

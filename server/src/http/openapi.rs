//! The OpenAPI document. A route documents its own statuses; the common ones are added here.

use anyhow::Context;
use serde_json::{Map, Value, json};
use utoipa::OpenApi;

use super::router::collect_routes;
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(info(title = "Aaspaas API"), components(schemas(Problem)), security(("session" = [])))]
struct BaseDocument;

pub fn build_openapi_document() -> anyhow::Result<Value> {
    let mut document =
        serde_json::to_value(BaseDocument::openapi().merge_from(collect_routes().into_openapi()))?;
    document["components"]["securitySchemes"] =
        json!({ "session": { "type": "http", "scheme": "bearer" } });

    let paths = document["paths"]
        .as_object_mut()
        .context("the document has no paths")?;
    for (path, item) in paths {
        for (method, operation) in item.as_object_mut().into_iter().flatten() {
            let common_responses = list_common_responses(path, method, operation);
            let responses = operation["responses"]
                .as_object_mut()
                .with_context(|| format!("{method} {path} documents no responses"))?;
            complete_responses(responses, common_responses);
        }
    }
    Ok(document)
}

/// Returns the status and description of each response that an extractor or middleware can send.
fn list_common_responses(
    path: &str,
    method: &str,
    operation: &Value,
) -> Vec<(&'static str, &'static str)> {
    let is_json_get =
        method == "get" && operation["responses"]["200"]["content"]["application/json"].is_object();
    // A route without a token overrides the document's security requirement with `security(())`.
    let requires_token = operation.get("security").is_none();
    let has_body = operation.get("requestBody").is_some();
    let has_input = has_body || operation.get("parameters").is_some();

    [
        (is_json_get, "304", "If-None-Match lists the current ETag"),
        (has_input, "400", "The query string or body is malformed"),
        (
            requires_token,
            "401",
            "The bearer token is missing, expired or revoked",
        ),
        (path.contains('{'), "404", "The resource does not exist"),
        (has_body, "413", "The body exceeds the size limit"),
        (has_body, "415", "The body has an unsupported content type"),
        (has_input, "422", "A field is invalid"),
        (true, "429", "A rate limit is exceeded"),
        (true, "500", "Internal server error"),
        (true, "503", "A dependency is unavailable; retry later"),
    ]
    .into_iter()
    .filter_map(|(applies, status, description)| applies.then_some((status, description)))
    .collect()
}

/// Adds the missing common responses, and gives every error response the `Problem` body.
fn complete_responses(responses: &mut Map<String, Value>, common_responses: Vec<(&str, &str)>) {
    for (status, description) in common_responses {
        responses
            .entry(status)
            .or_insert(json!({ "description": description }));
    }
    for (status, response) in responses {
        if status.starts_with(['4', '5']) {
            response["content"] = json!({ PROBLEM_CONTENT_TYPE: { "schema": { "$ref": "#/components/schemas/Problem" } } });
        }
    }
}

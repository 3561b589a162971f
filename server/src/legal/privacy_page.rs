//! The privacy policy as a web page. The app shows the same data file.

use axum::extract::State;
use axum::response::Response;
use chrono::NaiveDate;
use html_escape::encode_text as escape;
use serde::Deserialize;

use super::page::{PageQuery, render_page, render_paragraphs};
use crate::error::{ApiError, ApiResult};
use crate::extract::Query;
use crate::language::Language;
use crate::rate_limit::AnonymousClient;
use crate::state::AppState;

const POLICY_JSON: &str = include_str!("../../data/privacy-policy.json");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Policy {
    updated_on: NaiveDate,
    en: PolicyText,
    hi: PolicyText,
}

#[derive(Deserialize)]
struct PolicyText {
    title: String,
    summary: String,
    sections: Vec<Section>,
}

#[derive(Deserialize)]
struct Section {
    heading: String,
    paragraphs: Vec<String>,
}

pub async fn show_policy(
    State(state): State<AppState>,
    _: AnonymousClient,
    Query(PageQuery { language }): Query<PageQuery>,
) -> ApiResult<Response> {
    let policy: Policy = serde_json::from_str(POLICY_JSON).map_err(ApiError::internal)?;
    let (text, updated_label, deletion_label) = match language {
        Language::En => (policy.en, "Updated", "Delete your account"),
        Language::Hi => (policy.hi, "पिछला बदलाव", "अपना अकाउंट डिलीट करें"),
    };

    let sections: String = text.sections.iter().map(render_section).collect();
    let content = format!(
        r#"<p>{summary}</p><p><small>{updated_label}: {updated_on}</small></p>{sections}
        <p><a href="delete-account?language={language}">{deletion_label}</a></p>"#,
        summary = escape(&text.summary),
        updated_on = policy.updated_on.format("%d/%m/%Y"),
        language = language.as_str(),
    );
    Ok(render_page(
        language,
        &text.title,
        &content,
        &state.config.operator,
    ))
}

fn render_section(section: &Section) -> String {
    format!(
        "<section><h2>{}</h2>{}</section>",
        escape(&section.heading),
        render_paragraphs(&section.paragraphs)
    )
}

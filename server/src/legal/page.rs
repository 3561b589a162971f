//! The layout shared by the public pages.

use axum::http::header;
use axum::response::{Html, IntoResponse, Response};
use html_escape::encode_quoted_attribute as escape;
use serde::Deserialize;

use super::Operator;
use crate::language::Language;

#[derive(Deserialize)]
pub struct PageQuery {
    #[serde(default)]
    pub language: Language,
}

/// `title` is text, and `content` is HTML.
pub fn render_page(
    language: Language,
    title: &str,
    content: &str,
    operator: &Operator,
) -> Response {
    let (app_name, other_language, other_language_name) = match language {
        Language::En => ("Aaspaas", Language::Hi, "हिंदी"),
        Language::Hi => ("आसपास", Language::En, "English"),
    };
    let html = format!(
        include_str!("page.html"),
        language = language.as_str(),
        app_name = app_name,
        other_language = other_language.as_str(),
        other_language_name = other_language_name,
        style = include_str!("page.css"),
        title = escape(title),
        content = content,
        contact = render_contact(language, operator),
    );
    (
        [(header::CONTENT_SECURITY_POLICY, "frame-ancestors 'none'")],
        Html(html),
    )
        .into_response()
}

pub fn render_paragraphs(paragraphs: &[impl AsRef<str>]) -> String {
    paragraphs
        .iter()
        .map(|paragraph| format!("<p>{}</p>", escape(paragraph)))
        .collect()
}

fn render_contact(language: Language, operator: &Operator) -> String {
    let Some(email) = operator.email.as_deref().map(escape) else {
        return String::new();
    };
    let heading = match language {
        Language::En => "Questions and complaints",
        Language::Hi => "सवाल और शिकायत",
    };
    let name = render_paragraphs(operator.name.as_slice());
    format!(
        r#"<section><h2>{heading}</h2>{name}<p><a href="mailto:{email}">{email}</a></p></section>"#
    )
}

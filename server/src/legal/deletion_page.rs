//! The web page on which a user without the app proves who they are and deletes their account.

use axum::Form;
use axum::extract::State;
use axum::extract::rejection::FormRejection;
use axum::response::{IntoResponse, Response};
use serde::Deserialize;

use super::page::{PageQuery, render_page, render_paragraphs};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extract::Query;
use crate::language::Language;
use crate::rate_limit::AnonymousClient;
use crate::state::AppState;
use crate::{accounts, deletion};

struct PageText {
    title: &'static str,
    introduction: [&'static str; 2],
    form_heading: &'static str,
    form_instruction: &'static str,
    confirmation_label: &'static str,
    submit_label: &'static str,
    deleted: &'static str,
    no_account: &'static str,
    failed: &'static str,
}

const ENGLISH: PageText = PageText {
    title: "Delete your account",
    introduction: [
        "You are signed out everywhere, your posts are taken down and notifications stop at once. Your account, business, posts, photos and personal contacts are erased within 30 days. This cannot be undone.",
        "In the app, open Settings and choose Delete account.",
    ],
    form_heading: "Without the app",
    form_instruction: "Choose the Google account that you used in Aaspaas, then confirm.",
    confirmation_label: "Type DELETE to confirm",
    submit_label: "Delete my account",
    deleted: "Your account is deleted. Its data will be erased within 30 days.",
    no_account: "That Google account has no Aaspaas account, or it is already deleted.",
    failed: "Your account was not deleted. Please try again.",
};

const HINDI: PageText = PageText {
    title: "अपना अकाउंट डिलीट करें",
    introduction: [
        "आप तुरंत हर जगह से साइन आउट हो जाएँगे, आपकी पोस्ट हट जाएँगी और नोटिफ़िकेशन बंद हो जाएँगे। आपका अकाउंट, कारोबार, पोस्ट, फ़ोटो और निजी नंबर 30 दिन के अंदर मिटा दिए जाएँगे। ये वापस नहीं मिलेंगे।",
        "ऐप में सेटिंग खोलें और “अकाउंट डिलीट करें” चुनें।",
    ],
    form_heading: "ऐप के बिना",
    form_instruction: "वह Google अकाउंट चुनें जिससे आप आसपास चलाते थे, फिर पक्का करें।",
    confirmation_label: "पक्का करने के लिए DELETE लिखें",
    submit_label: "मेरा अकाउंट डिलीट करें",
    deleted: "आपका अकाउंट डिलीट हो गया। इसका डेटा 30 दिन के अंदर मिटा दिया जाएगा।",
    no_account: "इस Google अकाउंट से कोई आसपास अकाउंट नहीं है, या वह पहले ही डिलीट हो चुका है।",
    failed: "आपका अकाउंट डिलीट नहीं हुआ। फिर से कोशिश करें।",
};

fn get_text(language: Language) -> &'static PageText {
    match language {
        Language::En => &ENGLISH,
        Language::Hi => &HINDI,
    }
}

/// The ID token in the body is the only credential, so the form needs no CSRF token.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DeletionForm {
    id_token: String,
}

pub async fn show_form(
    State(state): State<AppState>,
    _: AnonymousClient,
    Query(PageQuery { language }): Query<PageQuery>,
) -> Response {
    render_form_page(&state, language, &get_text(language).introduction)
}

pub async fn submit_form(
    State(state): State<AppState>,
    _: AnonymousClient,
    Query(PageQuery { language }): Query<PageQuery>,
    form: Result<Form<DeletionForm>, FormRejection>,
) -> Response {
    let text = get_text(language);
    match delete_account_of_form(&state, form).await {
        Ok(true) => render_page(
            language,
            text.title,
            &render_paragraphs(&[text.deleted]),
            &state.config.operator,
        ),
        Ok(false) => render_form_page(&state, language, &[text.no_account]),
        Err(error) => {
            // The page keeps the error's status and the cause that the middleware logs.
            let (error_parts, _) = error.into_response().into_parts();
            (
                error_parts.status,
                error_parts.extensions,
                render_form_page(&state, language, &[text.failed]),
            )
                .into_response()
        }
    }
}

/// Returns whether the form's Google identity had an account.
async fn delete_account_of_form(
    state: &AppState,
    form: Result<Form<DeletionForm>, FormRejection>,
) -> ApiResult<bool> {
    let form = form.map_err(|_| ApiError::invalid_field("idToken", FieldErrorCode::Required))?;
    let identity = state
        .google_verifier
        .verify_id_token(&form.id_token, state.clock.now())
        .await?;
    let Some(account_id) = accounts::find_account_id(&state.pool, &identity).await? else {
        return Ok(false);
    };
    deletion::request_deletion(state, account_id).await?;
    Ok(true)
}

fn render_form_page(state: &AppState, language: Language, paragraphs: &[&str]) -> Response {
    let text = get_text(language);
    let web_client_id = state
        .config
        .google
        .google_client_ids
        .first()
        .map_or("", String::as_str);
    let form = format!(
        include_str!("deletion_form.html"),
        client_id = html_escape::encode_double_quoted_attribute(web_client_id),
        language = language.as_str(),
        form_heading = text.form_heading,
        form_instruction = text.form_instruction,
        confirmation_label = text.confirmation_label,
        submit_label = text.submit_label,
    );
    let content = render_paragraphs(paragraphs) + &form + include_str!("deletion_scripts.html");
    render_page(language, text.title, &content, &state.config.operator)
}

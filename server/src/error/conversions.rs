//! Maps the errors of libraries to [`ApiError`].

use std::error::Error;
use std::sync::Arc;

use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::http::StatusCode;

use super::{ApiError, ErrorCode, FieldError, FieldErrorCode};
use crate::database::is_transient_error;

/// SQLSTATE codes for a value that PostgreSQL cannot store: a NUL byte in `text` or `jsonb`,
/// a number or a timestamp out of range.
const UNSTORABLE_VALUE_SQLSTATES: [&str; 4] = ["22021", "22P05", "22003", "22008"];
/// The endings of the names of the foreign keys that reference the requesting account.
/// `moderation_decisions.owner_id` references another account.
const ACCOUNT_CONSTRAINT_SUFFIXES: [&str; 6] = [
    "account_id_fkey",
    "author_id_fkey",
    "moderator_id_fkey",
    "businesses_owner_id_fkey",
    "post_images_owner_id_fkey",
    "reporter_id_fkey",
];

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let database_error = error.as_database_error();
        let sqlstate = database_error
            .and_then(|error| error.code())
            .unwrap_or_default();

        if is_transient_error(&error) {
            Self::unavailable(error)
        } else if let Some(violation) =
            database_error.filter(|error| error.is_foreign_key_violation())
        {
            from_foreign_key_violation(violation.constraint().unwrap_or_default())
        } else if UNSTORABLE_VALUE_SQLSTATES.contains(&sqlstate.as_ref()) {
            from_rejection(
                StatusCode::UNPROCESSABLE_ENTITY,
                "a value contains a NUL character or is out of range".to_owned(),
            )
        } else {
            Self::internal(error)
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        error
            .downcast::<sqlx::Error>()
            .map_or_else(Self::internal, Self::from)
    }
}

/// A moka cache shares the error of a coalesced load among its callers.
impl From<Arc<ApiError>> for ApiError {
    fn from(error: Arc<ApiError>) -> Self {
        Arc::unwrap_or_clone(error)
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let errors = match &rejection {
            JsonRejection::JsonDataError(error) => find_field_error(error).into_iter().collect(),
            _ => Vec::new(),
        };
        Self {
            errors,
            ..from_rejection(rejection.status(), rejection.body_text())
        }
    }
}

impl From<BytesRejection> for ApiError {
    fn from(rejection: BytesRejection) -> Self {
        from_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        from_rejection(rejection.status(), rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::not_found("resource")
    }
}

/// The referenced row was deleted while the request ran. Returns the error that a later request would get.
fn from_foreign_key_violation(constraint: &str) -> ApiError {
    if ACCOUNT_CONSTRAINT_SUFFIXES
        .iter()
        .any(|suffix| constraint.ends_with(suffix))
    {
        ApiError::unauthorized()
    } else {
        ApiError::not_found("resource")
    }
}

fn from_rejection(status: StatusCode, detail: String) -> ApiError {
    let code = match status {
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        StatusCode::UNSUPPORTED_MEDIA_TYPE => ErrorCode::UnsupportedMediaType,
        StatusCode::UNPROCESSABLE_ENTITY => ErrorCode::ValidationFailed,
        _ => ErrorCode::MalformedRequest,
    };
    ApiError::new(status, code, detail)
}

/// Names the JSON field that failed to deserialize.
fn find_field_error(rejection: &(dyn Error + 'static)) -> Option<FieldError> {
    let error = std::iter::successors(Some(rejection), |&error| error.source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<serde_json::Error>>())?;

    // serde reports a missing field only in the message of its parent's error.
    let message = error.inner().to_string();
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split_once('`'));
    Some(match missing_field {
        Some((field, _)) => FieldError {
            field: field.to_owned(),
            code: FieldErrorCode::Required,
        },
        None => FieldError {
            field: error.path().to_string(),
            code: FieldErrorCode::Invalid,
        },
    })
}

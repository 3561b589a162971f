//! The ways in which generating a brief can fail.

use std::time::Duration;

use axum::http::StatusCode;

use crate::error::{ApiError, ErrorCode};

#[derive(Debug, thiserror::Error)]
pub enum GenerationError {
    #[error("GEMINI_API_KEY is not set")]
    NotConfigured,
    #[error("GEMINI_DAILY_CALL_LIMIT is reached")]
    CallLimitReached,
    #[error("the generation timed out")]
    Timeout,
    #[error("the request to Gemini failed")]
    Transport(#[from] reqwest::Error),
    #[error("Gemini answered {status}: {message}")]
    Status {
        status: StatusCode,
        message: String,
        /// `None` when repeating the request cannot succeed.
        retry_delay: Option<Duration>,
    },
    #[error("Gemini blocked the prompt with the reason {0}")]
    Blocked(String),
    #[error("Gemini stopped with the finish reason {0}")]
    Incomplete(String),
    #[error("Gemini's reply is not the expected JSON")]
    InvalidJson(#[from] serde_json::Error),
    #[error("Gemini's reply has no news sentence with a valid source")]
    Unsourced,
    #[error("the concurrent identical request failed")]
    SharedFailure,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

impl GenerationError {
    /// True when Gemini processed the prompt, which costs money although no brief resulted.
    pub fn is_billed(&self) -> bool {
        matches!(
            self,
            Self::Blocked(_) | Self::Incomplete(_) | Self::InvalidJson(_) | Self::Unsourced
        )
    }

    pub fn get_metric_label(&self) -> &'static str {
        match self {
            Self::NotConfigured => "not_configured",
            Self::CallLimitReached => "call_limit",
            Self::Timeout => "timeout",
            Self::Transport(_) => "transport",
            Self::Status { status, .. } if *status == StatusCode::TOO_MANY_REQUESTS => "quota",
            Self::Status { .. } => "status",
            Self::Blocked(_) => "blocked",
            Self::Incomplete(_) => "incomplete",
            Self::InvalidJson(_) => "invalid_json",
            Self::Unsourced => "unsourced",
            Self::SharedFailure => "shared",
            Self::Database(_) => "database",
        }
    }
}

impl From<GenerationError> for ApiError {
    fn from(error: GenerationError) -> Self {
        match error {
            GenerationError::Database(cause) => cause.into(),
            cause => Self::new(
                StatusCode::SERVICE_UNAVAILABLE,
                ErrorCode::BriefUnavailable,
                "the brief could not be generated",
            )
            .with_cause(cause),
        }
    }
}

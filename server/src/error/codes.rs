//! Stable error codes. The app translates them, so renaming one is a breaking change.

use serde::Serialize;
use utoipa::ToSchema;

/// Why a request failed.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // Any route
    MalformedRequest,
    ValidationFailed,
    Unauthorized,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    UnsupportedMediaType,
    RateLimited,
    InternalError,
    ServiceUnavailable,

    // Accounts
    InvalidIdToken,

    // Posts and moderation
    BusinessRequired,
    RulesNotAccepted,
    PostLimitReached,
    PostExpired,
    PostHidden,
    PostPaused,
    InvalidTransition,
    StaleRevision,
    OwnPost,
    ReportLimitReached,
    InvalidImage,
    ImageTooLarge,
    ImageLimitReached,

    // Brief
    BriefUnavailable,
    BriefLimitReached,
    RegenerationLimitReached,

    // Directory
    ContactLimitReached,
}

/// Why the value of one request field was rejected.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    Invalid,
    TooShort,
    TooLong,
    OutOfRange,
    InvalidPhone,
    EndBeforeStart,
    DateInPast,
    DateRangeTooLong,
    UnknownCity,
}

use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable, machine-readable reason for an error.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    AccountDisabled,
    AccountNotFound,
    AlreadyBoarded,
    AlreadyGraded,
    AssignmentHasSubmissions,
    AttachmentMissing,
    AttachmentTooLarge,
    CodeExpired,
    CourseHasAssignments,
    DuplicateEmail,
    DuplicateId,
    DuplicateValue,
    EditWindowClosed,
    FileTooLarge,
    Forbidden,
    FutureDate,
    IdempotencyKeyReused,
    InternalError,
    InvalidCode,
    InvalidCredentials,
    InvalidFileFormat,
    InvalidSetupCode,
    LastAdminRequired,
    LateConfirmationRequired,
    MailNotConfigured,
    MalformedRequest,
    MarksOutOfRange,
    MethodNotAllowed,
    NotFound,
    PayloadTooLarge,
    RateLimited,
    RecordInUse,
    RequestTimeout,
    RouteMismatch,
    ServiceUnavailable,
    SlotOverlap,
    StorageUnavailable,
    Unauthenticated,
    UnsupportedAttachment,
    ValidationFailed,
    VersionConflict,
}

impl ErrorCode {
    pub fn get_status(self) -> StatusCode {
        match self {
            Self::MalformedRequest => StatusCode::BAD_REQUEST,
            Self::AccountNotFound | Self::InvalidCredentials | Self::Unauthenticated => {
                StatusCode::UNAUTHORIZED
            }
            Self::AccountDisabled | Self::Forbidden => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::VersionConflict => StatusCode::CONFLICT,
            Self::AttachmentTooLarge | Self::FileTooLarge | Self::PayloadTooLarge => {
                StatusCode::PAYLOAD_TOO_LARGE
            }
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::RequestTimeout | Self::ServiceUnavailable | Self::StorageUnavailable => {
                StatusCode::SERVICE_UNAVAILABLE
            }
            // Every other code is a broken business rule.
            _ => StatusCode::UNPROCESSABLE_ENTITY,
        }
    }
}

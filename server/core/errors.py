"""The API's error codes, and the exception that services raise to return one."""

from enum import Enum


class ErrorCode(Enum):
    """Each value is the `code` that clients see and the HTTP status sent with it."""

    VALIDATION_ERROR = "validation_error", 400
    INVALID_PHONE_NUMBER = "invalid_phone_number", 400
    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400
    CARD_NUMBER_DETECTED = "card_number_detected", 400
    BANK_DETAILS_DETECTED = "bank_details_detected", 400
    NOT_AUTHENTICATED = "not_authenticated", 401
    NOT_FOUND = "not_found", 404
    GUIDE_NOT_FOUND = "guide_not_found", 404
    STEP_NOT_FOUND = "step_not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    NOT_ACCEPTABLE = "not_acceptable", 406
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", 415
    RESEND_COOLDOWN_ACTIVE = "resend_cooldown_active", 429
    RATE_LIMITED = "rate_limited", 429
    SERVER_ERROR = "server_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    SMS_UNAVAILABLE = "sms_unavailable", 503
    ASSISTANT_UNAVAILABLE = "assistant_unavailable", 503

    def __init__(self, code: str, status_code: int) -> None:
        self.code = code
        self.status_code = status_code


class ApiError(Exception):
    def __init__(
        self,
        error_code: ErrorCode,
        detail: str,
        *,
        fields: object = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.error_code = error_code
        self.detail = detail
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds

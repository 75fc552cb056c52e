from typing import Any

from core.errors import ErrorCode

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail"],
    "properties": {
        "code": {"type": "string", "enum": [error_code.code for error_code in ErrorCode]},
        "detail": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def add_error_responses(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """drf-spectacular hook that declares the error shape as each operation's default response."""
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
            }
    return result

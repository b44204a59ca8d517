"""OpenAPI post-processing."""

from typing import Any

from formfern.core.errors import ApiError


def add_error_responses(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """Declare the error format as the default response of every operation."""
    schemas = result["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(_collect_error_codes(ApiError))}
    schemas["Error"] = {
        "type": "object",
        "properties": {
            "code": {"$ref": "#/components/schemas/ErrorCode"},
            "message": {"type": "string"},
        },
        "required": ["code", "message"],
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
            }
    return result


def _collect_error_codes(error_class: type[ApiError]) -> set[str]:
    subclass_codes = map(_collect_error_codes, error_class.__subclasses__())
    return {error_class.default_code}.union(*subclass_codes)

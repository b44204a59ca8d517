from starlette.responses import JSONResponse

from dev.fake_google.state import Json

STATUS_NAMES = {
    400: "INVALID_ARGUMENT",
    401: "UNAUTHENTICATED",
    403: "PERMISSION_DENIED",
    404: "NOT_FOUND",
    409: "ALREADY_EXISTS",
    429: "RESOURCE_EXHAUSTED",
    503: "UNAVAILABLE",
}


class GoogleError(Exception):
    def __init__(self, status_code: int, message: str, *, reason: str = "") -> None:
        super().__init__(message)
        self.status_code = status_code
        self.reason = reason

    def build_response(self) -> JSONResponse:
        error: Json = {
            "code": self.status_code,
            "message": str(self),
            "status": STATUS_NAMES.get(self.status_code, "INTERNAL"),
        }
        if self.reason:
            error["details"] = [
                {"@type": "type.googleapis.com/google.rpc.ErrorInfo", "reason": self.reason}
            ]
        return JSONResponse({"error": error}, self.status_code)


def check_argument(condition: object, message: str) -> None:
    if not condition:
        raise GoogleError(400, message)

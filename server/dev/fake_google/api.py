"""Turns a handler into a route that enforces the method's scopes and schemas."""

import inspect
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import msgspec
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from dev.fake_google.discovery import ApiMethod, find_api_method
from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.state import (
    AccessToken,
    GoogleState,
    Json,
    StoredForm,
    get_current_time,
    get_state,
)
from dev.fake_google.wire_format import select_fields


@dataclass(frozen=True)
class ApiCall:
    request: Request
    state: GoogleState
    token: AccessToken
    body: Json

    def get_editable_form(self) -> StoredForm:
        stored = self.state.forms_by_id.get(self.request.path_params["formId"])
        if stored is None:
            raise GoogleError(404, "Requested entity was not found.")
        if not stored.is_editable_by(self.token.email):
            raise GoogleError(403, "The caller does not have permission")
        return stored


def build_api_route(
    method_id: str, handle_call: Callable[[ApiCall], Json | Awaitable[Json]]
) -> Route:
    method = find_api_method(method_id)

    async def handle_request(request: Request) -> Response:
        try:
            result = handle_call(await _parse_call(request, method))
            reply = await result if inspect.isawaitable(result) else result
        except GoogleError as error:
            return error.build_response()
        if request.app.state.validates_replies:
            method.response_validator.validate(reply)
        if fields := request.query_params.get("fields"):
            reply = select_fields(reply, fields)
        return build_json_response(reply)

    return Route(method.path, handle_request, methods=[method.http_method])


def build_json_response(body: object) -> Response:
    return Response(msgspec.json.encode(body), media_type="application/json")


def find_access_token(request: Request) -> AccessToken | None:
    bearer_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    return get_state(request).access_tokens.get(bearer_token)


async def _parse_call(request: Request, method: ApiMethod) -> ApiCall:
    token = find_access_token(request)
    if token is None or token.expires_at <= get_current_time():
        raise GoogleError(401, "Request had invalid authentication credentials.")
    if not token.scopes & method.scopes:
        raise GoogleError(
            403,
            "Request had insufficient authentication scopes.",
            reason="ACCESS_TOKEN_SCOPE_INSUFFICIENT",
        )
    unknown_names = set(request.query_params) - method.query_parameter_names
    check_argument(not unknown_names, f"Cannot bind query parameters {sorted(unknown_names)}")
    body = msgspec.json.decode(await request.body() or b"{}")
    for error in method.request_validator.iter_errors(body):
        raise GoogleError(400, f"Invalid JSON payload at {error.json_path}: {error.message}")
    return ApiCall(request, get_state(request), token, body)

"""Logs every request, and injects the latency and failures that tests ask for."""

import asyncio
import re
from collections import deque
from dataclasses import dataclass, field
from typing import Literal

import msgspec
from starlette.requests import Request
from starlette.responses import HTMLResponse, Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.fake_google.api import find_access_token
from dev.fake_google.errors import GoogleError

MAX_LOGGED_REQUEST_COUNT = 20_000


class Fault(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    path_pattern: str = ""
    method: str | None = None
    # Matches only requests that carry this account's access token.
    email: str | None = None
    # The number of requests to affect. None affects all of them.
    count: int | None = 1
    latency_ms: int = 0
    status: int | None = None
    reason: str = ""
    body: Literal["error", "html", "truncated", "empty"] = "error"
    # True handles the request first, so that only the reply is late or lost.
    is_after_handling: bool = False


class LoggedRequest(msgspec.Struct):
    method: str
    path: str
    query: dict[str, str]
    email: str | None
    body: str


@dataclass
class FaultInjector:
    faults: list[Fault] = field(default_factory=list)
    requests: deque[LoggedRequest] = field(
        default_factory=lambda: deque(maxlen=MAX_LOGGED_REQUEST_COUNT)
    )

    async def log_request(self, request: Request) -> LoggedRequest:
        token = find_access_token(request)
        logged_request = LoggedRequest(
            method=request.method,
            path=request.url.path,
            query=dict(request.query_params),
            email=token.email if token else None,
            body=(await request.body()).decode(errors="replace"),
        )
        self.requests.append(logged_request)
        return logged_request

    def consume_fault(self, request: LoggedRequest) -> Fault | None:
        for fault in self.faults:
            if (
                fault.count != 0
                and fault.method in (None, request.method)
                and fault.email in (None, request.email)
                and re.search(fault.path_pattern, request.path)
            ):
                fault.count = fault.count and fault.count - 1
                return fault
        return None


@dataclass
class FaultMiddleware:
    app: ASGIApp
    injector: FaultInjector

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith("/_control/"):
            await self.app(scope, receive, send)
            return
        request = Request(scope, receive)
        fault = self.injector.consume_fault(await self.injector.log_request(request)) or Fault()
        reply_messages = await self._handle_request(request) if fault.is_after_handling else []
        await asyncio.sleep(fault.latency_ms / 1000)
        if fault.status is not None:
            await _build_fault_response(fault, fault.status)(scope, receive, send)
            return
        for message in reply_messages or await self._handle_request(request):
            await send(message)

    async def _handle_request(self, request: Request) -> list[Message]:
        """Run the route on the body that was logged, and return its reply without sending it."""
        reply_messages: list[Message] = []

        async def receive_body() -> Message:
            return {"type": "http.request", "body": await request.body()}

        async def collect_message(message: Message) -> None:
            reply_messages.append(message)

        await self.app(request.scope, receive_body, collect_message)
        return reply_messages


def _build_fault_response(fault: Fault, status_code: int) -> Response:
    match fault.body:
        case "error":
            return GoogleError(status_code, "Injected fault.", reason=fault.reason).build_response()
        case "html":
            return HTMLResponse("<html><body>Injected fault</body></html>", status_code)
        case "truncated":
            return Response('{"formId": "1', status_code, media_type="application/json")
        case "empty":
            return Response(status_code=status_code)

"""The server for benchmarks: a request with `X-Trace-Memory` also reports its peak allocation."""

import tracemalloc
from typing import cast

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from formfern import asgi


async def application(scope: Scope, receive: Receive, send: Send) -> None:
    serve_request = cast(ASGIApp, asgi.application)
    if scope["type"] != "http" or "X-Trace-Memory" not in Headers(scope=scope):
        await serve_request(scope, receive, send)
        return

    async def send_with_peak(message: Message) -> None:
        if message["type"] == "http.response.start":
            _, peak_bytes = tracemalloc.get_traced_memory()
            tracemalloc.stop()
            MutableHeaders(scope=message).append("X-Peak-Bytes", str(peak_bytes))
        await send(message)

    tracemalloc.start()
    await serve_request(scope, receive, send_with_peak)

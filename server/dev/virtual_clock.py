"""Runs the server and the fakes on one clock, which a test moves forward.

The file that CLOCK_OFFSET_FILE names holds the seconds to add to the real time. Because it is a
file, a restarted process continues at the same virtual time.
"""

import os
import time
from pathlib import Path

import time_machine
from starlette.types import ASGIApp, Receive, Scope, Send
from uvicorn.importer import import_from_string


class VirtualClockMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._offset_file = Path(os.environ["CLOCK_OFFSET_FILE"])
        self._offset_seconds = 0
        self._traveller = time_machine.travel(time.time(), tick=True).start()
        # A traveller only starts to tick at the first reading of the clock.
        time.time()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        offset_seconds = int(self._offset_file.read_text())
        self._traveller.shift(offset_seconds - self._offset_seconds)
        self._offset_seconds = offset_seconds
        await self._app(scope, receive, send)


def create_server_app() -> ASGIApp:
    return VirtualClockMiddleware(import_from_string("formfern.asgi:application"))


def create_fakes_app() -> ASGIApp:
    return VirtualClockMiddleware(import_from_string("dev.fakes:create_app")())

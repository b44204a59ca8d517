"""One ASGI application that serves the fake Google, the fake stores and the fake model."""

import gc
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import msgspec
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.gzip import GZipMiddleware

from dev import fake_model, fake_store
from dev.fake_google import (
    batch_update,
    control,
    drive,
    editor_page,
    forms,
    images,
    oauth,
    pubsub,
    responder_page,
    responses,
    short_links,
    watches,
)
from dev.fake_google.faults import FaultInjector, FaultMiddleware
from dev.fake_google.seed import build_seeded_state
from dev.fake_google.state import GoogleState

# Stored responses are never freed, so frequent collections would only rescan them.
gc.set_threshold(100_000)

ROUTES = [
    *control.routes,
    *oauth.routes,
    *forms.routes,
    *batch_update.routes,
    *responses.routes,
    *watches.routes,
    *pubsub.routes,
    *drive.routes,
    *responder_page.routes,
    *editor_page.routes,
    *short_links.routes,
    *images.routes,
    *fake_store.routes,
    *fake_model.routes,
]


def create_app(*, validates_replies: bool = False) -> Starlette:
    """`validates_replies` checks each API reply against Google's schema, which is slow."""
    injector = FaultInjector()
    middleware = [
        Middleware(GZipMiddleware, compresslevel=6),
        Middleware(FaultMiddleware, injector=injector),
    ]
    app = Starlette(routes=ROUTES, middleware=middleware, lifespan=_persist_state)
    app.state.google = GoogleState()
    app.state.injector = injector
    app.state.validates_replies = validates_replies
    return app


@asynccontextmanager
async def _persist_state(app: Starlette) -> AsyncIterator[None]:
    """With FAKES_STATE_FILE set, start from that file or the seed, and save to it on shutdown."""
    if "FAKES_STATE_FILE" not in os.environ:
        yield
        return
    state_file = Path(os.environ["FAKES_STATE_FILE"])
    if state_file.exists():
        app.state.google = msgspec.json.decode(state_file.read_bytes(), type=GoogleState)
    else:
        app.state.google = build_seeded_state()
    try:
        yield
    finally:
        state_file.parent.mkdir(parents=True, exist_ok=True)
        state_file.write_bytes(msgspec.json.encode(app.state.google))

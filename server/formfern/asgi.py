import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

from formfern.core.concurrency import ConcurrencyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "formfern.settings")

# At the default of 700 allocations, the collector keeps rescanning the forms and answers of the
# requests that are waiting for Google, which takes a sixth of the CPU time under load.
gc.set_threshold(50_000)

http_application = ConcurrencyLimitMiddleware(get_asgi_application())

# The consumer imports models, which needs the setup that get_asgi_application performs.
from formfern.notifications.consumers import EventConsumer  # noqa: E402

# django-stubs types a route's target as an HTTP view.
websocket_application = URLRouter(
    [
        path("events", EventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})

import threading
from contextlib import contextmanager

import uvicorn

from tests.support.waiting import wait_until


@contextmanager
def run_asgi_server(application, port=0):
    """Serve `application` in a thread of this process. Port 0 selects a free port."""
    # uvicorn's default keep-alive equals httpx's, so it could close a connection as it is reused.
    config = uvicorn.Config(application, port=port, log_config=None, timeout_keep_alive=75)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield server
    server.should_exit = True
    thread.join()

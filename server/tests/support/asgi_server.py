import threading
from contextlib import contextmanager

import uvicorn

from tests.support.waiting import wait_until


@contextmanager
def run_asgi_server(application, port=0):
    """Serve `application` in a thread of this process. Port 0 selects a free port."""
    server = uvicorn.Server(uvicorn.Config(application, port=port, log_config=None))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield server
    server.should_exit = True
    thread.join()

"""Test settings: the development settings, with a port and a database that no other run uses."""

import os
import socket

with socket.create_server(("127.0.0.1", 0)) as probe_socket:
    os.environ["FAKES_URL"] = f"http://127.0.0.1:{probe_socket.getsockname()[1]}"

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

DATABASES["default"]["TEST"] = {"NAME": f"formfern_test_{os.getpid()}"}

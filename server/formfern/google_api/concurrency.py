from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from formfern.core.database import release_database_connection

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class GoogleCallExecutor(ThreadPoolExecutor):
    """Runs Google calls in threads, and releases the connection that a token refresh takes."""

    def submit(
        self,
        function: Callable[Parameters, Result],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Future[Result]:
        def run_call() -> Result:
            try:
                return function(*args, **kwargs)
            finally:
                release_database_connection()

        return super().submit(run_call)

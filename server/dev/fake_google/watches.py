from starlette.requests import Request
from starlette.routing import Route

from dev.fake_google.state import StoredForm


async def publish_response_event(request: Request, stored: StoredForm) -> None:
    """Called after each recorded response."""


routes: list[Route] = []

"""forms.gle and goo.gl, each served under a path prefix."""

from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.routing import Route

from dev.fake_google.pages import render_page
from dev.fake_google.state import get_state


async def redirect_short_link(request: Request) -> Response:
    for stored in get_state(request).forms_by_id.values():
        if stored.short_code == request.path_params["code"]:
            return RedirectResponse(f"{stored.form['responderUri']}?usp=send_form", 302)
    return render_page("message.html", status_code=404, title="Link not found")


routes = [
    Route("/forms.gle/{code}", redirect_short_link),
    Route("/goo.gl/forms/{code}", redirect_short_link),
]

from jinja2 import Environment, PackageLoader
from starlette.responses import HTMLResponse

_environment = Environment(loader=PackageLoader("dev.fake_google"), autoescape=True)


def render_page(template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(_environment.get_template(template_name).render(context), status_code)

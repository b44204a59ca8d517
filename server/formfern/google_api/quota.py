"""Limits each user to a third of the project's default Forms API quota per minute."""

from django.conf import settings

from formfern.core.rate_limits import RateLimit

READ_LIMIT = RateLimit("google_reads", max_count=325)
RESPONSE_LIST_LIMIT = RateLimit("google_response_lists", max_count=150)
WRITE_LIMIT = RateLimit("google_writes", max_count=125)


def count_quota_use(user_id: int, method: str, url: str) -> None:
    if not url.startswith(f"{settings.GOOGLE_FORMS_URL}/v1/forms"):
        return
    if method != "GET":
        WRITE_LIMIT.count_user_call(user_id)
    elif url.endswith("/responses"):
        RESPONSE_LIST_LIMIT.count_user_call(user_id)
    else:
        READ_LIMIT.count_user_call(user_id)

"""A Pub/Sub push subscription that targets the server's webhook."""

import asyncio
import logging
import os
import secrets
from collections import deque
from datetime import timedelta

import httpx
import jwt
from cryptography.hazmat.primitives import hashes, serialization
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.environment import DEFAULT_ENVIRONMENT
from dev.fake_google.oauth import get_signing_key
from dev.fake_google.state import Json, format_timestamp, get_current_time
from dev.store_credentials import create_certificate_builder

logger = logging.getLogger(__name__)

KEY_ID = secrets.token_hex(20)
REDELIVERY_DELAY_SECONDS = 10
MAX_DELIVERY_ATTEMPT_COUNT = 12
ACKNOWLEDGING_STATUS_CODES = {102, 200, 201, 202, 204}

# The event loop holds only weak references to its tasks.
_pending_deliveries: set[asyncio.Task[None]] = set()
_push_results: deque[Json] = deque(maxlen=1_000)


def get_push_endpoint() -> str:
    return os.environ.get("PUBLIC_URL", DEFAULT_ENVIRONMENT["PUBLIC_URL"]) + "/webhooks/pubsub"


def build_push_claims() -> Json:
    now = get_current_time()
    return {
        "iss": "https://accounts.google.com",
        "aud": get_push_endpoint(),
        "email": DEFAULT_ENVIRONMENT["PUBSUB_SERVICE_ACCOUNT"],
        "email_verified": True,
        "iat": now,
        "exp": now + timedelta(hours=1),
    }


def sign_push_token(claims: Json) -> str:
    return jwt.encode(claims, get_signing_key(), "RS256", headers={"kid": KEY_ID})


def build_push_body(attributes: dict[str, str]) -> Json:
    return {
        "message": {
            "attributes": attributes,
            "messageId": str(secrets.randbits(53)),
            "publishTime": format_timestamp(get_current_time()),
        },
        "subscription": "projects/formfern-development/subscriptions/form-events-push",
    }


def publish_message(attributes: dict[str, str], delay: timedelta) -> None:
    delivery = asyncio.create_task(_deliver_message(build_push_body(attributes), delay))
    _pending_deliveries.add(delivery)
    delivery.add_done_callback(_pending_deliveries.discard)


async def list_certificates(request: Request) -> Response:
    key = get_signing_key()
    certificate = create_certificate_builder("google", "google", key).sign(key, hashes.SHA256())
    return JSONResponse({KEY_ID: certificate.public_bytes(serialization.Encoding.PEM).decode()})


async def list_push_results(request: Request) -> Response:
    return JSONResponse(list(_push_results))


async def _deliver_message(body: Json, delay: timedelta) -> None:
    await asyncio.sleep(delay.total_seconds())
    for _ in range(MAX_DELIVERY_ATTEMPT_COUNT):
        if await _push_message(body):
            return
        await asyncio.sleep(REDELIVERY_DELAY_SECONDS)


async def _push_message(body: Json) -> bool:
    """Return whether the endpoint acknowledged the message."""
    headers = {"Authorization": f"Bearer {sign_push_token(build_push_claims())}"}
    try:
        async with httpx.AsyncClient(timeout=REDELIVERY_DELAY_SECONDS, trust_env=False) as client:
            response = await client.post(get_push_endpoint(), json=body, headers=headers)
    except httpx.RequestError as error:
        logger.warning("push to endpoint=%s raised %r", get_push_endpoint(), error)
        return False
    form_id = body["message"]["attributes"]["formId"]
    _push_results.append({"formId": form_id, "statusCode": response.status_code})
    return response.status_code in ACKNOWLEDGING_STATUS_CODES


routes = [
    Route("/oauth2/v1/certs", list_certificates),
    Route("/_control/pushes", list_push_results),
]

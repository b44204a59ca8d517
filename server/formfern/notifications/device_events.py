"""Sends events through the channel layer to the WebSockets of one device."""

import asyncio
import logging

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis.exceptions import RedisError

from formfern.accounts.models import DeviceSession
from formfern.core.cache import build_user_key

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 2


def build_device_group_name(device_session: DeviceSession) -> str:
    return build_user_key(device_session.user_id, "device", str(device_session.pk))


def send_group_event(group_name: str, event: dict[str, str]) -> bool:
    """Return False, after logging it, when Redis is down."""
    try:
        async_to_sync(_send_with_timeout)(group_name, event)
    except (RedisError, OSError) as error:
        logger.error("sending event type=%s failed: %r", event["type"], error)
        return False
    return True


async def _send_with_timeout(group_name: str, event: dict[str, str]) -> None:
    async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
        await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, event)

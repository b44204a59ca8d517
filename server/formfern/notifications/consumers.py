"""The `/events` WebSocket.

The app sends `{type: "authenticate", accessToken}` first, then `{type: "heartbeat"}` regularly.
The server answers each with `{type: "ready"}`, and sends `{type: "newResponse", formId}`.
"""

import asyncio
import logging
from typing import Any

import msgspec
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone
from redis.exceptions import RedisError

from formfern.accounts.models import DeviceSession
from formfern.accounts.sessions import authenticate_access_token
from formfern.core.errors import RateLimitedError, SessionExpiredError
from formfern.core.rate_limits import RateLimit
from formfern.notifications.device_events import build_device_group_name
from formfern.notifications.models import SocketConnection

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_TIMEOUT_SECONDS = 90.0
MESSAGE_LIMIT = RateLimit("socket_messages", max_count=600)

INVALID_MESSAGE_CLOSE_CODE = 4400
SESSION_EXPIRED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408
RATE_LIMITED_CLOSE_CODE = 4429


class _Authenticate(msgspec.Struct, tag="authenticate", rename="camel"):
    access_token: str


class _Heartbeat(msgspec.Struct, tag="heartbeat"):
    pass


_message_decoder = msgspec.json.Decoder(_Authenticate | _Heartbeat)


class EventConsumer(AsyncJsonWebsocketConsumer):
    device_session: DeviceSession | None = None
    timeout_task: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        """Cleans up here, because Channels skips `disconnect` when the channel layer raises."""
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            # Returning closes the socket, and the app reconnects with backoff.
            logger.error("the channel layer failed: %r", error)
        finally:
            self._cancel_timeout()
            if self.device_session:
                await _delete_connection(self.channel_name)

    async def connect(self) -> None:
        self._restart_timeout(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.accept()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: object
    ) -> None:
        try:
            await self._handle_message(_message_decoder.decode(text_data or ""))
        except msgspec.DecodeError:
            await self.close(INVALID_MESSAGE_CLOSE_CODE)
        except SessionExpiredError:
            await self.close(SESSION_EXPIRED_CLOSE_CODE)
        except RateLimitedError:
            await self.close(RATE_LIMITED_CLOSE_CODE)

    async def forward_response(self, event: dict[str, str]) -> None:
        await self.send_json({"type": "newResponse", "formId": event["form_id"]})

    async def end_session(self, event: dict[str, str]) -> None:
        await self.close(SESSION_EXPIRED_CLOSE_CODE)

    async def _handle_message(self, message: _Authenticate | _Heartbeat) -> None:
        if self.device_session:
            await _record_heartbeat(self.channel_name, self.device_session)
        elif isinstance(message, _Authenticate):
            self.device_session = await _create_connection(self.channel_name, message.access_token)
        else:
            raise SessionExpiredError("the first message must have type='authenticate'")
        # A group membership expires after a day, so every heartbeat renews it.
        await self._join_group(build_device_group_name(self.device_session))
        self._restart_timeout(HEARTBEAT_TIMEOUT_SECONDS)
        await self.send_json({"type": "ready"})

    async def _join_group(self, group_name: str) -> None:
        # Channels leaves each of `groups` when the socket closes.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)

    def _restart_timeout(self, timeout_seconds: float) -> None:
        self._cancel_timeout()
        self.timeout_task = asyncio.create_task(self._close_after(timeout_seconds))

    def _cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()

    async def _close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(TIMEOUT_CLOSE_CODE)


@database_sync_to_async
def _create_connection(channel_name: str, access_token: str) -> DeviceSession:
    device_session = authenticate_access_token(access_token)
    MESSAGE_LIMIT.count_user_call(device_session.user_id)
    SocketConnection.objects.create(channel_name=channel_name, device_session=device_session)
    return device_session


@database_sync_to_async
def _record_heartbeat(channel_name: str, device_session: DeviceSession) -> None:
    MESSAGE_LIMIT.count_user_call(device_session.user_id)
    connections = SocketConnection.objects.filter(channel_name=channel_name)
    if connections.update(last_heartbeat_at=timezone.now()) == 0:
        raise SessionExpiredError("the device has signed out")


@database_sync_to_async
def _delete_connection(channel_name: str) -> None:
    SocketConnection.objects.filter(channel_name=channel_name).delete()

import asyncio

from formfern.core.concurrency import ConcurrencyLimitMiddleware


async def record_events(*paths):
    events = []

    async def handle_request(scope, receive, send):
        events.append(f"start {scope['path']}")
        await asyncio.sleep(0)
        events.append(f"end {scope['path']}")

    application = ConcurrencyLimitMiddleware(handle_request, max_count=1)
    await asyncio.gather(*(application({"path": path}, None, None) for path in paths))
    return events


def test_request_above_the_limit_waits():
    assert asyncio.run(record_events("/a", "/b")) == ["start /a", "end /a", "start /b", "end /b"]


def test_health_check_does_not_wait():
    assert asyncio.run(record_events("/a", "/health"))[:2] == ["start /a", "start /health"]

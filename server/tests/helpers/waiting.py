import asyncio
import inspect

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_condition):
    """Polls a function or coroutine function until its result is truthy."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

import asyncio
import sys
from collections.abc import Awaitable, Callable, Coroutine, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from typing import Any, Generic, TypeVar, TypeVarTuple

T = TypeVar("T")
Arguments = TypeVarTuple("Arguments")

# While a thread computes, the event loop waits this long for the GIL after each system call. At
# the default of 5 ms, drawing would add tens of milliseconds to every lookup.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0001

# Separate from the default executor, so that a lookup's thread work never queues behind drawing.
_BACKGROUND_EXECUTOR = ThreadPoolExecutor(
    max_workers=1,
    thread_name_prefix="background",
    initializer=sys.setswitchinterval,
    initargs=(THREAD_SWITCH_INTERVAL_SECONDS,),
)


async def run_background_task(function: Callable[[*Arguments], T], *arguments: *Arguments) -> T:
    """Run CPU-bound work that no lookup waits for."""
    return await asyncio.get_running_loop().run_in_executor(
        _BACKGROUND_EXECUTOR, function, *arguments
    )


async def gather_or_cancel(awaitables: Iterable[Awaitable[T]]) -> list[T]:
    """Like `asyncio.gather`, but the first failure cancels the remaining awaitables."""
    tasks = [asyncio.ensure_future(awaitable) for awaitable in awaitables]
    try:
        return await asyncio.gather(*tasks)
    except Exception:
        for task in tasks:
            task.cancel()
        # Callers release a concurrency slot on return, so the requests must have ended by then.
        await asyncio.wait(tasks)
        raise


@dataclass
class _SharedCall(Generic[T]):
    task: asyncio.Task[T]
    waiter_count: int = 0


class SingleFlight(Generic[T]):
    """Runs one call per key at a time and gives its outcome to every concurrent caller."""

    def __init__(self) -> None:
        self._calls: dict[str, _SharedCall[T]] = {}

    async def run(
        self,
        key: str,
        function: Callable[[], Coroutine[Any, Any, T]],
        on_done: Callable[[], None] | None = None,
    ) -> T:
        """Join the call for `key`, or start `function`. The last caller to leave cancels it.

        `on_done` runs when the call ends, which can be after this caller has left.
        """
        if key not in self._calls:
            self._calls[key] = _SharedCall(asyncio.create_task(function()))
        call = self._calls[key]
        if on_done:
            call.task.add_done_callback(lambda _task: on_done())
        call.waiter_count += 1
        try:
            return await asyncio.shield(call.task)
        finally:
            call.waiter_count -= 1
            if call.waiter_count == 0:
                del self._calls[key]
                call.task.cancel()

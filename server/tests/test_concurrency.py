import asyncio

import pytest

from lindero.concurrency import SingleFlight, gather_or_cancel


async def test_first_failure_cancels_the_other_awaitables():
    async def raise_error():
        raise ValueError("expected")

    pending = asyncio.Future()

    with pytest.raises(ValueError, match="expected"):
        await gather_or_cancel([pending, raise_error()])
    assert pending.cancelled()


async def test_shared_call_and_its_slot_outlive_the_caller_that_started_it():
    single_flight, release, done = SingleFlight(), asyncio.Event(), asyncio.Event()
    starter = asyncio.create_task(single_flight.run("key", release.wait, on_done=done.set))
    joiner = asyncio.create_task(single_flight.run("key", release.wait))
    await asyncio.sleep(0)

    starter.cancel()
    await asyncio.wait([starter])
    assert not done.is_set()

    release.set()
    assert await joiner
    assert done.is_set()


async def test_last_caller_to_leave_cancels_the_shared_call():
    done = asyncio.Event()
    caller = asyncio.create_task(SingleFlight().run("key", asyncio.Event().wait, on_done=done.set))
    await asyncio.sleep(0)

    caller.cancel()

    assert await asyncio.wait_for(done.wait(), timeout=10)

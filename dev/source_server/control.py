"""The HTTP interface to `SourceState`, for tests that run in another process."""

from fastapi import APIRouter, status

from dev.source_server.state import Behavior, ParcelChange, SourceState


def create_control_router(state: SourceState) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.put("/behavior", status_code=status.HTTP_204_NO_CONTENT)
    async def set_behavior(behavior: Behavior) -> None:
        state.behavior = behavior

    @router.put("/parcels/{designation}", status_code=status.HTTP_204_NO_CONTENT)
    async def change_parcel(designation: str, change: ParcelChange) -> None:
        state.parcel_changes[designation] = change

    @router.get("/request-counts")
    async def get_request_counts() -> dict[str, int]:
        return {"registry": 0, "zones": 0} | {
            str(target): count for target, count in state.request_counts.items()
        }

    @router.post("/reset", status_code=status.HTTP_204_NO_CONTENT)
    async def reset_state() -> None:
        state.reset()

    return router

"""A lookup by point or by designation. No database connection is held during a Registry request."""

from lindero.errors import SourceTimeoutError, SourceUnavailableError
from lindero.geometry.bounds import UtmPoint
from lindero.geometry.country import is_on_land, locate_in_country
from lindero.models.quota import QueryMethod, QueryStatus
from lindero.parcels.context import ParcelContext
from lindero.parcels.identity_store import ParcelIdentifier
from lindero.parcels.matches import Match, list_matches, select_records_at
from lindero.parcels.presentation import present_match
from lindero.parcels.registry import Traffic
from lindero.parcels.schemas import DesignationLookupRequest, LookupRequest, LookupResponse
from lindero.quota.recording import QueryInput, record_query
from lindero.quota.service import check_quota


async def _find_point_matches(context: ParcelContext, point: UtmPoint) -> list[Match]:
    record_set = await context.registry.get_point_records(point)
    records = select_records_at(record_set, point)
    identifier = ParcelIdentifier(context.database, context.registry, Traffic.LOOKUP)
    return list_matches(await identifier.identify(records, record_set.fetched_at), point)


async def _find_designation_matches(context: ParcelContext, designation: str) -> list[Match]:
    record_set = await context.registry.get_designation_records(designation)
    records = record_set.list_records()
    identifier = ParcelIdentifier(context.database, context.registry, Traffic.LOOKUP)
    matches = list_matches(await identifier.identify(records, record_set.fetched_at), point=None)
    # The parcel is registered, so reporting it as not found would be wrong.
    if records and not matches:
        raise SourceUnavailableError(f"Registry has no boundary for designation={designation}")
    return matches


async def _find_matches(context: ParcelContext, target: UtmPoint | str) -> list[Match]:
    async with context.registry.enforce_deadline():
        if isinstance(target, str):
            return await _find_designation_matches(context, target)
        return await _find_point_matches(context, target)


async def _answer_without_parcel(
    context: ParcelContext, query_input: QueryInput, *, is_outside: bool
) -> LookupResponse:
    status = QueryStatus.OUTSIDE if is_outside else QueryStatus.NOT_FOUND
    quota = await record_query(context.database, context.user, query_input, status)
    return LookupResponse(status="outside" if is_outside else "not_found", quota=quota)


async def _answer_query(
    context: ParcelContext, query_input: QueryInput, target: UtmPoint | str
) -> LookupResponse:
    database, user = context.database, context.user
    await check_quota(database, user, target)
    try:
        matches = await _find_matches(context, target)
    except (SourceTimeoutError, SourceUnavailableError):
        await record_query(database, user, query_input, QueryStatus.ERROR)
        raise
    if not matches:
        is_outside = isinstance(target, UtmPoint) and not is_on_land(target)
        return await _answer_without_parcel(context, query_input, is_outside=is_outside)

    first, *others = [await present_match(database, context.settings, match) for match in matches]
    # The query is counted last, so that a failed or cancelled lookup costs the user nothing.
    await context.check_connection()
    quota = await record_query(database, user, query_input, QueryStatus.FOUND, matches)
    return LookupResponse(
        status="found", parcel=first.parcel, risk=first.risk, other_matches=others, quota=quota
    )


async def look_up_parcel(context: ParcelContext, request: LookupRequest) -> LookupResponse:
    method = QueryMethod(request.method)
    if isinstance(request, DesignationLookupRequest):
        return await _answer_query(context, QueryInput(method, request.input), request.designation)

    point = locate_in_country(lat=request.lat, lon=request.lon)
    query_input = QueryInput(method, request.input, request.lat, request.lon, point)
    if point is None:
        return await _answer_without_parcel(context, query_input, is_outside=True)
    return await _answer_query(context, query_input, point)

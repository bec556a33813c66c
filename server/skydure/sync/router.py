from typing import Annotated

from fastapi import APIRouter, Body, Response

from skydure.auth.permissions import WriterCaller
from skydure.dependencies import RequestSession
from skydure.parcels.serialization import build_json_response
from skydure.sync import service
from skydure.sync.schemas import MAX_BATCH_ITEM_COUNT, SubmittedItem, SyncResult

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=list[SyncResult])
def sync_items(
    session: RequestSession,
    caller: WriterCaller,
    items: Annotated[list[SubmittedItem], Body(max_length=MAX_BATCH_ITEM_COUNT)],
) -> Response:
    """Applies the items in order. A malformed item is rejected alone, as `malformedItem`."""
    return build_json_response(service.sync_items(session, caller=caller, items=items))

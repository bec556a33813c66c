from typing import Annotated

from fastapi import APIRouter, Query

from skydure.auth.permissions import AdminCaller, WriterCaller
from skydure.dependencies import RequestSession
from skydure.messages import outbox, resending, schemas, templates
from skydure.schemas import Id

router = APIRouter(tags=["messages"])

ProjectIdQuery = Annotated[Id, Query(alias="projectId")]


@router.get("/templates")
def list_templates(
    session: RequestSession, caller: AdminCaller, project_id: ProjectIdQuery
) -> list[schemas.TemplateResponse]:
    return templates.list_templates(session, caller=caller, project_id=project_id)


@router.put("/templates")
def save_template(
    session: RequestSession, caller: AdminCaller, request: schemas.TemplateRequest
) -> schemas.TemplateResponse:
    return templates.save_template(session, caller=caller, request=request)


@router.get("/templates/context")
def get_template_context(
    session: RequestSession, caller: AdminCaller, project_id: ProjectIdQuery
) -> schemas.TemplateContext:
    return templates.get_template_context(session, caller=caller, project_id=project_id)


@router.get("/outbox")
def list_messages(
    session: RequestSession, caller: WriterCaller, query: Annotated[schemas.OutboxQuery, Query()]
) -> schemas.OutboxPage:
    return outbox.list_messages(session, caller=caller, query=query)


@router.get("/outbox/counts")
def count_messages(
    session: RequestSession, caller: WriterCaller, query: Annotated[schemas.OutboxFilter, Query()]
) -> schemas.OutboxCounts:
    return outbox.count_messages(session, caller=caller, query=query)


@router.post("/outbox/{message_id}/resend")
def resend_message(
    session: RequestSession,
    caller: WriterCaller,
    message_id: Id,
    request: schemas.ResendRequest | None = None,
) -> schemas.MessageResponse:
    attempts = request.attempts if request else None
    return resending.resend_message(
        session, caller=caller, message_id=message_id, attempts=attempts
    )


@router.put("/parcels/{parcel_id}/owner-phone")
def replace_owner_phone(
    session: RequestSession, caller: AdminCaller, parcel_id: Id, request: schemas.OwnerPhoneRequest
) -> schemas.OwnerPhoneResponse:
    return resending.replace_owner_phone(
        session, caller=caller, parcel_id=parcel_id, request=request
    )

import unicodedata

from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.auth.permissions import Caller
from skydure.live.signals import SignalType, publish_after_commit
from skydure.messages import errors
from skydure.messages.models import MAX_BODY_BYTES, MessageTemplate
from skydure.messages.outbox import build_parcel_owner
from skydure.messages.rendering import (
    count_bytes,
    find_unknown_placeholders,
    is_supported_character,
)
from skydure.messages.schemas import TemplateContext, TemplateRequest, TemplateResponse
from skydure.messages.sending_rules import get_sender_number
from skydure.messages.settings import get_message_settings
from skydure.parcels.models import Parcel
from skydure.parcels.status import ParcelStatus
from skydure.projects.access import get_project, lock_project
from skydure.teams.models import Team

DEFAULT_BODIES = {
    ParcelStatus.RECEIVED: "[{team}] {owner}님, {parcel} 방제 신청이 접수되었습니다.",
    ParcelStatus.SCHEDULED: "[{team}] {owner}님, {parcel} 방제가 예정되었습니다.",
    ParcelStatus.STARTED: "[{team}] {owner}님, {parcel} 방제를 {date}에 시작했습니다.",
    ParcelStatus.COMPLETED: "[{team}] {owner}님, {parcel} 방제를 {date}에 마쳤습니다.",
}


def create_default_templates(session: Session, *, project_id: int) -> None:
    session.add_all(
        MessageTemplate(
            project_id=project_id,
            status=status,
            body=body,
            enabled=status is not ParcelStatus.RECEIVED,
        )
        for status, body in DEFAULT_BODIES.items()
    )


def is_template_enabled(session: Session, *, project_id: int, status: ParcelStatus) -> bool:
    template = session.get(MessageTemplate, (project_id, status))
    return template is not None and template.enabled


def build_template_response(template: MessageTemplate) -> TemplateResponse:
    return TemplateResponse(
        status=template.status,
        body=template.body,
        enabled=template.enabled,
        default_body=DEFAULT_BODIES[template.status],
    )


def list_templates(session: Session, *, caller: Caller, project_id: int) -> list[TemplateResponse]:
    project = get_project(session, caller=caller, project_id=project_id)
    templates = session.scalars(
        select(MessageTemplate).filter_by(project_id=project.id).order_by(MessageTemplate.status)
    )
    return [build_template_response(template) for template in templates]


def get_template_context(session: Session, *, caller: Caller, project_id: int) -> TemplateContext:
    project = get_project(session, caller=caller, project_id=project_id)
    team = session.get_one(Team, project.team_id)
    parcel = session.scalar(
        select(Parcel)
        .filter_by(project_id=project.id, removed=False)
        .order_by(Parcel.parcel_no)
        .limit(1)
    )
    settings = get_message_settings()
    return TemplateContext(
        team_name=team.name,
        sample_parcel=parcel and build_parcel_owner(parcel),
        has_sender_number=get_sender_number(team) is not None,
        window_start_hour=settings.send_window_start_hour,
        window_end_hour=settings.send_window_end_hour,
    )


def validate_template_body(body: str) -> None:
    if not body:
        raise errors.EmptyTemplateError("body is empty.")
    if (byte_count := count_bytes(body)) > MAX_BODY_BYTES:
        raise errors.TemplateTooLongError(f"body has {byte_count} of {MAX_BODY_BYTES} bytes.")
    if unknown_names := find_unknown_placeholders(body):
        raise errors.UnknownPlaceholderError(f"body has the placeholder {{{unknown_names[0]}}}.")
    for character in body:
        if not is_supported_character(character):
            raise errors.UnsupportedCharacterError(f"body has U+{ord(character):04X}.")


def save_template(
    session: Session, *, caller: Caller, request: TemplateRequest
) -> TemplateResponse:
    project = lock_project(session, team_id=caller.team_id, project_id=request.project_id)
    body = unicodedata.normalize("NFC", request.body).replace("\r\n", "\n").strip()
    validate_template_body(body)
    template = session.get_one(MessageTemplate, (project.id, request.status))
    template.body = body
    template.enabled = request.enabled
    publish_after_commit(session, SignalType.PROJECT, team_id=caller.team_id, project_id=project.id)
    return build_template_response(template)

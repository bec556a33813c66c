from sqlalchemy.orm import Session

from skydure.messages.models import MessageTemplate
from skydure.parcels.status import ParcelStatus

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

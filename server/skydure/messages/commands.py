import re

import typer
from sqlalchemy import select
from sqlalchemy.orm import Session

from skydure.database import open_transaction
from skydure.messages.settings import SENDER_NUMBER_PATTERN
from skydure.teams.models import Member, Role, Team

commands = typer.Typer()


def get_admin_team(session: Session, admin_email: str) -> Team:
    team = session.scalar(
        select(Team)
        .join(Member)
        .where(Member.email == admin_email.lower(), Member.role == Role.ADMIN, Member.active)
    )
    if team is None:
        raise typer.BadParameter(f"{admin_email} is not an active admin.", param_hint="ADMIN_EMAIL")
    return team


@commands.command()
def set_sender_number(admin_email: str, number: str) -> None:
    """Let the team of ADMIN_EMAIL send from NUMBER, which is registered with the provider."""
    digits = re.sub(r"[- ]", "", number)
    if not re.fullmatch(SENDER_NUMBER_PATTERN, digits):
        raise typer.BadParameter("Expected 8 to 12 digits.", param_hint="NUMBER")
    with open_transaction() as session:
        team = get_admin_team(session, admin_email)
        team.sender_number = digits
    typer.echo(f"{team.name} (team_id={team.id}) sends from {digits}.")

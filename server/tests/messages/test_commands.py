import pytest
from typer.testing import CliRunner

from skydure.cli import cli


def set_sender_number(email, number):
    return CliRunner().invoke(cli, ["set-sender-number", email, number])


def test_command_sets_the_number_of_the_admins_team(session, team, admin):
    result = set_sender_number(admin.email.upper(), "1588-0000")

    session.refresh(team)
    assert (result.exit_code, team.sender_number) == (0, "15880000")


@pytest.mark.parametrize("number", ["1234", "+82635400000", "0635400000000"])
def test_command_refuses_a_malformed_number(admin, number):
    assert set_sender_number(admin.email, number).exit_code == 2


def test_command_refuses_a_member_who_is_no_admin(operator):
    assert set_sender_number(operator.email, "1588-0000").exit_code == 2

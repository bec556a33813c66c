"""Steps that the auth, teams and mail tests share."""

import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import select

from skydure.mail.models import OutgoingMail
from tests.factories import build_headers

EMAIL = "junho@example.com"
PASSWORD = "paddyrice2027"


def build_session_headers(session_body):
    return {"Authorization": f"Bearer {session_body['accessToken']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def sign_up(client, **values):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "이준호"} | values
    return client.post("/auth/signup", json=body)


def sign_in(client, **values):
    return client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | values)


def refresh_session(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def send_invitation(client, admin, **values):
    body = {"email": EMAIL, "role": "operator"} | values
    return client.post("/invitations", json=body, headers=build_headers(admin))


def list_mails(session):
    session.commit()
    return session.scalars(select(OutgoingMail).order_by(OutgoingMail.next_attempt_at)).all()


def read_latest_code(session):
    return re.search(r"^\w{4}-\w{4}$", list_mails(session)[-1].body, re.MULTILINE).group()


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))

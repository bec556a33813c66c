import logging

import pytest

from tests.authorization.calls import FULL_NUMBER_PATTERN
from tests.authorization.scenario import Scenario


@pytest.fixture
def own(client, factory):
    return Scenario(client, factory, "gimje")


@pytest.fixture
def foreign(client, factory):
    return Scenario(client, factory, "buan")


@pytest.fixture
def send_request(client, caplog):
    """Sends a request, and fails if its response or the unredacted log has a full owner number."""
    caplog.set_level(logging.DEBUG)

    def send_checked_request(request, headers):
        response = client.request(**request, headers=headers)
        assert not FULL_NUMBER_PATTERN.search(f"{response.headers} {response.text}")
        assert not FULL_NUMBER_PATTERN.search(caplog.text)
        return response

    return send_checked_request

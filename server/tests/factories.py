from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partialmethod
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from app.accounts.service import get_or_create_user_id
from app.auth.sessions import start_session
from tests.record_factories import build_write

JOURNAL_KEY_ID = "0123456789abcdef" * 2


def build_athlete_onboarding(**overrides):
    return {
        "displayName": "Maya",
        "birthYear": 2011,
        "sport": "Soccer",
        "level": "varsity",
        "morningReminder": "07:00",
        "nightReminder": "20:30",
        "timezone": "America/New_York",
        "journalKeyId": JOURNAL_KEY_ID,
        **overrides,
    }


@dataclass
class SignedInUser:
    """One phone's session. Its HTTP methods send the bearer token."""

    client: TestClient
    id: UUID
    email: str | None
    token: str
    # Further ids whose rows must go with the account, for the deletion tests.
    owned_ids: list[UUID] = field(default_factory=list)

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def upload(self, record_type, *writes):
        """Return the result of each write."""
        response = self.put(f"/records/{record_type}", json={"records": writes})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def save(self, record_type, **fields):
        """Store one valid record with `fields` overriding the defaults, and return it."""
        (result,) = self.upload(record_type, build_write(record_type, **fields))
        assert result["error"] is None, result["error"]
        return result["record"]

    def download(self, record_type, **query):
        return self.get(f"/records/{record_type}", params=query).json()["records"]

    @contextmanager
    def open_events(self):
        with self.client.websocket_connect("/events") as socket:
            socket.send_json({"token": self.token})
            assert socket.receive_json() == {"topic": "ready"}
            yield socket


class UserFactory:
    def __init__(self, client, context, run_in_transaction):
        self._client = client
        self._context = context
        self._run_in_transaction = run_in_transaction

    def sign_in(self, email=None):
        """Start a new session. An unknown `email` gives a user who has not onboarded."""
        email = email or f"user-{uuid4().hex[:12]}@example.com"
        now = self._context.services.clock.get_now()
        user_id = self._run_in_transaction(get_or_create_user_id, email=email, now=now)
        response = self._run_in_transaction(
            start_session,
            user_id=user_id,
            device_name=None,
            secret_key=self._context.settings.secret_key,
            now=now,
        )
        return SignedInUser(self._client, user_id, email, response.token)

    def create_athlete(self, **overrides):
        return self._onboard("athlete", build_athlete_onboarding(**overrides))

    def create_parent(self, **overrides):
        return self._onboard("adult", {"displayName": "Dana", "role": "parent", **overrides})

    def create_coach(self, **overrides):
        return self._onboard("adult", {"displayName": "Coach Lee", "role": "coach", **overrides})

    def _onboard(self, path, body):
        user = self.sign_in()
        response = user.post(f"/account/{path}", json=body)
        assert response.status_code == 200, response.text
        return user

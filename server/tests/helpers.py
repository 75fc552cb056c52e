import secrets
import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.services.sessions import create_session

PHONE_E164 = "+447700900123"
PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "tapalong.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://localhost",
    "MEDIA_ROOT": "unused/media",
    "STATIC_ROOT": "unused/static",
    "KANNEL_URL": "http://localhost:13013/cgi-bin/sendsms",
    "KANNEL_USERNAME": "tapalong",
    "KANNEL_PASSWORD": "secret",
    "OPERATOR_NAME": "Example Trust",
    "OPERATOR_CONTACT": "privacy@tapalong.example",
}


def request_code(phone_e164=PHONE_E164, forwarded_for="192.0.2.1"):
    headers = {"X-Forwarded-For": forwarded_for}
    return APIClient().post("/auth/code", {"phoneE164": phone_e164}, headers=headers)


def request_code_as_client(client_index):
    """Each `client_index` has its own phone number and IP address."""
    return request_code(f"+447700900{client_index:03d}", f"192.0.2.{client_index}")


def verify_code(code, phone_e164=PHONE_E164):
    return APIClient().post("/auth/verify", {"phoneE164": phone_e164, "code": code})


def build_member_client(member):
    token, _ = create_session(member.phone_e164)
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def put_progress(client, guide, *, age_ms=0, **overrides):
    body = {
        "guideVersion": guide.version,
        "currentStep": 1,
        "state": "in_progress",
        "updatedAt": timezone.now(),
    }
    return client.put(f"/progress/{guide.pk}?ageMs={age_ms}", body | overrides)


def get_current_steps(client):
    return [progress["currentStep"] for progress in client.get("/progress").json()]


def run_concurrently(functions):
    """Calls each function at the same moment on its own thread and database connection."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))

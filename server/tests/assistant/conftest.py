import pytest

from tests.fakes import FakeAssistant


@pytest.fixture
def assistant(settings, monkeypatch):
    settings.ASSISTANT_CLASS = "tests.fakes.FakeAssistant"
    initial_state = {"guide_slugs": [], "rewording": None, "error": None, "received_texts": []}
    for name, value in initial_state.items():
        monkeypatch.setattr(FakeAssistant, name, value)
    return FakeAssistant

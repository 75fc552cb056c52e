import pytest

from assistant.rewording import is_safe_rewording

STEP_TEXT = "Type 7726, then tap “Send”."


@pytest.mark.parametrize(
    "rewording",
    ["Enter 7726. Now touch “Send”.", "Enter 7726. It's free, so don't worry. Touch \"Send.\""],
)
def test_accepts_rewording_with_same_labels_and_numbers(rewording):
    assert is_safe_rewording(STEP_TEXT, rewording)


@pytest.mark.parametrize(
    "rewording",
    [
        "Enter 7726 and send it.",
        "Enter 7726. Touch “Submit”.",
        "Enter 7726. Touch “Send”, then 'Delete'.",
        "Enter the number. Touch “Send”.",
        "Enter 7726 7726. Touch “Send”.",
        "Enter 7726. Touch “Send” or ring 0161 555 0000.",
        "Enter 7726. Touch “Send” or visit help.example.",
        "Enter 7726. Touch “Send”.\x00",
        "Enter 7726. Touch “Send”." + " Wait." * 100,
    ],
)
def test_rejects_rewording_that_changes_facts(rewording):
    assert not is_safe_rewording(STEP_TEXT, rewording)

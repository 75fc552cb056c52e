import pytest

from assistant.rewording import is_acceptable_rewording

STEP_TEXT = "Type 7726, then tap “Send”."


@pytest.mark.parametrize(
    "rewording",
    ["Enter 7726. Now touch “Send”.", "Enter 7726. It's free, and it's quick. Touch \"Send.\""],
)
def test_accepts_rewording_with_same_labels_and_numbers(rewording):
    assert is_acceptable_rewording(STEP_TEXT, rewording)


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
    assert not is_acceptable_rewording(STEP_TEXT, rewording)


@pytest.mark.parametrize(
    "rewording", [STEP_TEXT, 'type 7726 then tap "Send"', "Please type 7726. Now tap “Send”."]
)
def test_rejects_rewording_that_repeats_step(rewording):
    assert not is_acceptable_rewording(STEP_TEXT, rewording)


@pytest.mark.parametrize("negation", ["Do not", "Don’t", "Never", "You mustn't", "You cannot"])
def test_rejects_added_negation(negation):
    assert not is_acceptable_rewording(STEP_TEXT, f"Enter 7726. {negation} touch “Send”.")


def test_rejects_dropped_negation():
    assert not is_acceptable_rewording("Do not tap the link.", "Touch the link.")


def test_accepts_negation_that_step_has():
    assert is_acceptable_rewording("Do not tap the link.", "Never touch the link.")


@pytest.mark.parametrize("word", ["PIN", "password", "passcode", "codes", "card", "Tapalong"])
def test_rejects_added_sensitive_word(word):
    assert not is_acceptable_rewording(STEP_TEXT, f"Enter 7726 with your {word}. Touch “Send”.")


def test_rejects_second_mention_of_sensitive_word():
    assert not is_acceptable_rewording("Tap “Cards”.", "Touch “Cards”. Read out your card number.")


def test_accepts_sensitive_word_that_step_has():
    assert is_acceptable_rewording("Tap “View PIN”.", "Touch “View PIN” once.")

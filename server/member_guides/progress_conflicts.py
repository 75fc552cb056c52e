"""The rule that chooses between a member's stored progress and an incoming write."""

from datetime import datetime

from member_guides.models import Progress, ProgressState


def should_replace_progress(
    *, stored: Progress, incoming: Progress, base_updated_at: datetime | None, is_restart: bool
) -> bool:
    # After a database restore, either record can have a version that no longer exists.
    is_stored_version_valid = stored.guide_version <= incoming.guide.version
    is_incoming_version_valid = incoming.guide_version <= incoming.guide.version
    if is_stored_version_valid != is_incoming_version_valid:
        return is_incoming_version_valid

    is_based_on_stored = base_updated_at == stored.updated_at
    is_same_device = incoming.token_hash == stored.token_hash
    is_out_of_order = is_same_device and incoming.client_updated_at < stored.client_updated_at
    if is_out_of_order and not is_based_on_stored:
        return False
    if is_restart:
        return True
    if incoming.guide_version != stored.guide_version:
        return incoming.guide_version > stored.guide_version
    if is_based_on_stored or is_same_device:
        return True
    return get_sort_key(incoming) > get_sort_key(stored)


def get_sort_key(progress: Progress) -> tuple[bool, int]:
    """Orders the records of one guide version by step, with a finished record last."""
    return progress.state == ProgressState.FINISHED, progress.current_step

from django.db.models import QuerySet
from django.db.models.functions import Lower

from catalogue.selectors import PublishedGuide, get_published_guides


def get_guides_by_topic() -> QuerySet[PublishedGuide]:
    """Ordered so that the guides of each topic, and of each organisation, are adjacent."""
    guides = get_published_guides().select_related("organisation__topic")
    return guides.order_by(
        "organisation__topic", Lower("organisation__name"), "sort_order", "title"
    )

from catalogue.admin.guides import GuideAdmin
from catalogue.admin.organisations import OrganisationAdmin, TopicAdmin

__all__ = ["GuideAdmin", "OrganisationAdmin", "TopicAdmin"]

from catalogue.admin.guides import GuideAdmin
from catalogue.admin.organisations import OrganisationAdmin, TargetAppAdmin, TopicAdmin

__all__ = ["GuideAdmin", "OrganisationAdmin", "TargetAppAdmin", "TopicAdmin"]

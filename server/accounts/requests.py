from rest_framework.request import Request

from accounts.models import Member, SessionToken
from accounts.serializers import ChangeQuerySerializer
from accounts.services.changes import Change, build_change


class MemberRequest(Request):
    """The type of a request that BearerTokenAuthentication has accepted."""

    user: Member  # type: ignore[assignment]
    auth: SessionToken


def parse_change(request: MemberRequest) -> Change:
    serializer = ChangeQuerySerializer(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return build_change(session=request.auth, **serializer.validated_data)

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.hashing import hash_token
from accounts.models import Member

# Every member request runs this, and compiling it in the ORM takes longer than running it.
SESSION_MEMBER_SQL = """
    SELECT * FROM accounts_member
    WHERE id = (SELECT member_id FROM accounts_sessiontoken WHERE token_hash = %s)
"""


class BearerTokenAuthentication(TokenAuthentication):
    """Sets `request.user` to the member, and `request.auth` to the token's hash."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Member, str]:
        token_hash = hash_token(key)
        members = list(Member.objects.raw(SESSION_MEMBER_SQL, [token_hash]))
        if not members:
            raise AuthenticationFailed("The token is unknown or revoked.")
        return members[0], token_hash


def get_member(request: Request) -> Member:
    user: object = request.user
    if not isinstance(user, Member):
        raise NotAuthenticated
    return user

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.hashing import hash_token
from accounts.models import SessionToken


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[object, SessionToken]:
        try:
            session = SessionToken.objects.select_related("member").get(pk=hash_token(key))
        except SessionToken.DoesNotExist as error:
            raise AuthenticationFailed("The token is unknown or revoked.") from error
        return session.member, session


def get_session(request: Request) -> SessionToken:
    if not isinstance(request.auth, SessionToken):
        raise NotAuthenticated
    return request.auth

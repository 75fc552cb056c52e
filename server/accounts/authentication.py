from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Member, SessionToken
from accounts.selectors.sessions import find_session
from accounts.services.sessions import record_session_use


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Member, SessionToken]:
        session = find_session(token=key)
        if session is None:
            raise AuthenticationFailed("The token is unknown, revoked or expired.")
        record_session_use(session)
        return session.member, session

from rest_framework.views import APIView


class PublicAPIView(APIView):
    # Without an authenticator, an invalid token is ignored rather than rejected.
    authentication_classes = ()
    permission_classes = ()

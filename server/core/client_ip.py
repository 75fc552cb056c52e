from django.http import HttpRequest


def get_client_ip(request: HttpRequest) -> str:
    """Returns the last X-Forwarded-For entry, which nginx sets and a client cannot forge."""
    ip_list: str = request.headers.get("X-Forwarded-For", request.META.get("REMOTE_ADDR", ""))
    return ip_list.split(",")[-1].strip()

from selectors import EVENT_READ, DefaultSelector

from django.db.backends.postgresql import base


class DatabaseWrapper(base.DatabaseWrapper):
    """Django's backend, with a connection health check that costs no query."""

    def is_usable(self) -> bool:
        if self.connection is None or self.connection.closed:
            return False
        # PostgreSQL writes to an idle connection only when it closes it.
        with DefaultSelector() as selector:
            selector.register(self.connection, EVENT_READ)
            return not selector.select(timeout=0)

"""gunicorn reads this file from its working directory. Command-line options override it."""

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
# One for each processor core.
workers = 4
# Threads keep the API responsive during slow assistant calls. Each holds a database connection.
worker_class = "gthread"
threads = 4
# Frees a thread whose query is slow or blocked on a lock. It is set here rather than in the Django
# settings, so that migrations and imports have no limit.
raw_env = ["PGOPTIONS=-c statement_timeout=5s"]
# The `web` and `pages` processes would otherwise share one control socket path.
control_socket_disable = True

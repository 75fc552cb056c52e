"""gunicorn reads this file from its working directory. Command-line options override it."""

wsgi_app = "config.wsgi"
bind = "127.0.0.1:8000"
# One for each processor core.
workers = 4
# Threads keep the API responsive during slow assistant calls. Each holds a database connection.
worker_class = "gthread"
threads = 4

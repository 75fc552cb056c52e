"""Adapts the files in deploy/ to run on loopback, for the deployment tests and the benchmark."""

import os
import re
import subprocess
from pathlib import Path

DEPLOY_DIRECTORY = Path(__file__).resolve().parents[2] / "deploy"
SYSTEM_DIRECTORY_PATTERN = "/etc/(tapalong|kannel)|/var/(lib/tapalong|log/nginx|cache|spool)"
PORT_PATTERN = r"(127\.0\.0\.1:|port = )(\d+)"

NGINX_MAIN_CONFIG = """
daemon off;
worker_processes auto;
pid nginx.pid;
events {}
http {
    include /etc/nginx/mime.types;
    access_log off;
    client_body_temp_path nginx-temp;
    proxy_temp_path nginx-temp;
    fastcgi_temp_path nginx-temp;
    uwsgi_temp_path nginx-temp;
    scgi_temp_path nginx-temp;
    include site.conf;
}
"""
CREATE_CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem "
    "-subj /CN=test -addext subjectAltName=IP:127.0.0.1"
)


def read_deploy_file(file_name: str, *, directory: Path, port_offset: int) -> str:
    """Replaces each system directory with `directory`, and adds `port_offset` to each port."""
    text = (DEPLOY_DIRECTORY / file_name).read_text()
    text = re.sub(SYSTEM_DIRECTORY_PATTERN, str(directory), text)
    text = re.sub(r"listen (80|443)", r"listen 127.0.0.1:\1", text)
    return re.sub(PORT_PATTERN, lambda match: f"{match[1]}{int(match[2]) + port_offset}", text)


def prepare_nginx(*, directory: Path, site_config: str) -> list[str]:
    """Writes the configuration and a certificate to `directory`, and returns nginx's command."""
    # Otherwise an nginx started by root runs its workers as a user who cannot read `directory`.
    user_directive = "user root;" if os.geteuid() == 0 else ""
    (directory / "nginx.conf").write_text(user_directive + NGINX_MAIN_CONFIG)
    (directory / "site.conf").write_text(site_config)
    subprocess.run(
        CREATE_CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True
    )
    return ["/usr/sbin/nginx", "-e", "stderr", "-p", str(directory), "-c", "nginx.conf"]

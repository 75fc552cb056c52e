"""The production processes, configured from deploy/ and bound to loopback."""

import os
import re
import shlex
import ssl
import subprocess
import sys
from pathlib import Path
from urllib.parse import quote

import httpx
import psycopg
from django.conf import settings

from dev.database import append_to_database_name, create_database
from dev.deploy_files import prepare_nginx, read_deploy_file
from dev.processes import wait_until
from tests.deployment.processes import ManagedProcess
from tests.helpers import PRODUCTION_ENVIRONMENT

DATABASE_URL = append_to_database_name(os.environ["DATABASE_URL"], "_deployment")

PORT_OFFSET = 15_000
HTTPS_PORT = 443 + PORT_OFFSET
WEB_PORT = 8000 + PORT_OFFSET
PAGES_PORT = 8001 + PORT_OFFSET
BEARERBOX_PORT = 13001 + PORT_OFFSET
SMSBOX_PORT = 13013 + PORT_OFFSET
CARRIER_PORT, REDIS_PORT, DATABASE_PROXY_PORT = 23010, 23011, 23012

CARRIER_CONFIG = f"""
group = smsc
smsc = fake
our-host = 127.0.0.1
port = {CARRIER_PORT}
"""


class DeploymentStack:
    def __init__(self, directory, model_server):
        self.directory = directory
        self.model_server = model_server
        search_paths = [Path(sys.executable).parent, "/usr/sbin", "/usr/lib/kannel/test"]
        self.environment = PRODUCTION_ENVIRONMENT | {
            "PATH": os.pathsep.join([*map(str, search_paths), os.environ["PATH"]]),
            "ALLOWED_HOSTS": "127.0.0.1",
            "REDIS_URL": f"redis://127.0.0.1:{REDIS_PORT}",
            "KANNEL_URL": f"http://127.0.0.1:{SMSBOX_PORT}/cgi-bin/sendsms",
            "KANNEL_PASSWORD": "change-me",
            "MEDIA_ROOT": f"{directory}/media",
            "STATIC_ROOT": f"{directory}/static",
            "ASSISTANT_URL": model_server.url,
            "ASSISTANT_MODEL": "fake",
        }
        # In start order.
        self.processes = {}
        self.configure_database()
        self.configure_kannel()
        self.configure_server()

    def add_process(self, name, command, port=None):
        log_path = self.directory / f"{name}.log"
        self.processes[name] = ManagedProcess(
            command, log_path, port, cwd=settings.BASE_DIR, env=self.environment
        )

    def configure_database(self):
        create_database(DATABASE_URL, replace_existing=True)
        for arguments in ("migrate", "collectstatic", "import_catalogue ../content --publish"):
            self.run_shell_command(f"python manage.py {arguments}")
        with psycopg.connect(DATABASE_URL) as connection:
            info = connection.info
            credentials = f"{quote(info.user, safe='')}:{quote(info.password, safe='')}"
            proxy_url = f"postgres://{credentials}@127.0.0.1:{DATABASE_PROXY_PORT}/{info.dbname}"
            proxy_arguments = f"{DATABASE_PROXY_PORT} {info.host} {info.port}"
        self.environment["DATABASE_URL"] = proxy_url
        proxy_command = f"python -m tests.deployment.database_proxy {proxy_arguments}"
        self.add_process("database_proxy", proxy_command, DATABASE_PROXY_PORT)

    def configure_kannel(self):
        config_path = self.directory / "kannel.conf"
        config_path.write_text(self.read_deploy_file("kannel.conf"))
        (self.directory / "carrier.conf").write_text(CARRIER_CONFIG)
        (self.directory / "kannel").mkdir()
        self.add_process("bearerbox", f"bearerbox -v 2 '{config_path}'", BEARERBOX_PORT)
        self.add_process("smsbox", f"smsbox -v 2 '{config_path}'", SMSBOX_PORT)
        self.add_process("carrier", f"fakesmsc -H 127.0.0.1 -r {CARRIER_PORT} -m 0 '1 2 text x'")

    def configure_server(self):
        redis_command = f"redis-server --bind 127.0.0.1 --port {REDIS_PORT} --save ''"
        self.add_process("redis", redis_command, REDIS_PORT)
        ports = {"web": WEB_PORT, "pages": PAGES_PORT}
        for name, command in re.findall(r"^(\w+): (.+)$", self.read_deploy_file("Procfile"), re.M):
            self.add_process(name, command, ports.get(name))
        site_config = self.read_deploy_file("nginx.conf")
        nginx_command = prepare_nginx(directory=self.directory, site_config=site_config)
        self.add_process("nginx", shlex.join(nginx_command), HTTPS_PORT)

    def read_deploy_file(self, file_name):
        return read_deploy_file(file_name, directory=self.directory, port_offset=PORT_OFFSET)

    def run_shell_command(self, command, **variables):
        """Runs in server/, with a direct connection to the database."""
        environment = self.environment | {"DATABASE_URL": DATABASE_URL} | variables
        subprocess.run(["sh", "-ec", command], cwd=settings.BASE_DIR, env=environment, check=True)

    def build_client(self, client_ip):
        context = ssl.create_default_context(cafile=self.directory / "certificate.pem")
        transport = httpx.HTTPTransport(verify=context, local_address=client_ip)
        base_url = f"https://127.0.0.1:{HTTPS_PORT}"
        return httpx.Client(base_url=base_url, transport=transport, timeout=20)

    def get_delivered_codes(self, phone_e164):
        log = self.processes["carrier"].read_log()
        return re.findall(rf"{re.escape(phone_e164)} text ([0-9]{{6}})", log)

    def wait_for_code(self, phone_e164):
        wait_until(lambda: self.get_delivered_codes(phone_e164), "an SMS delivery")
        return self.get_delivered_codes(phone_e164)[-1]

    def read_operator_logs(self):
        """Returns the logs of every process except the fake carrier."""
        log_paths = set(self.directory.glob("*.log")) - {self.processes["carrier"].log_path}
        return "\n".join(path.read_text() for path in log_paths)

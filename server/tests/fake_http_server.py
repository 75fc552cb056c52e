import threading
import time
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        server.requests.append(SimpleNamespace(path=self.path, headers=self.headers, body=body))
        response_bytes = server.response_body.encode()
        self.send_response(server.status_code)
        self.send_header("Content-Length", str(len(response_bytes)))
        self.end_headers()
        # The client disconnects from a slow response when its deadline passes.
        with suppress(ConnectionError):
            for byte in response_bytes:
                self.wfile.write(bytes([byte]))
                time.sleep(server.delay_per_byte_seconds)

    def log_message(self, *arguments):
        """Silences the access log."""


class FakeHttpServer(ThreadingHTTPServer):
    """A loopback server that records POST requests and returns a configured response."""

    status_code = 200
    response_body = ""
    delay_per_byte_seconds = 0

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RecordingHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        threading.Thread(target=self.serve_forever, args=[0.01]).start()

    def server_close(self):
        self.shutdown()
        super().server_close()

"""Loopback servers that a test can kill and start again on the same port."""

import asyncio
import json
import os
import random
import signal
import socket
import subprocess
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx

from tests.support.waiting import wait_until

HOST = "127.0.0.1"
EXIT_TIMEOUT_SECONDS = 40
# These are below the ephemeral range, so no outgoing connection takes the port of a server that is down.
candidate_ports = iter(range(random.randrange(20_000, 32_000), 32_768))


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex((HOST, port)) == 0


def allocate_port():
    for port in candidate_ports:
        try:
            socket.create_server((HOST, port)).close()
        except OSError:
            continue
        return port
    raise RuntimeError("every port in candidate_ports is in use")


class HttpClient(httpx.AsyncClient):
    def __init__(self, server, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        # Without keep-alive, no request meets a connection that the server is closing.
        limits = httpx.Limits(max_keepalive_connections=0)
        super().__init__(base_url=server.url, headers=headers, limits=limits, timeout=60, trust_env=False)
        self.token = token

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()


class ServerProcess:
    """A child process that inherits no setting, and appends its output to log_path."""

    def __init__(self, command, port, log_path, variables=None, kill_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.port = port
        self.url = f"http://{HOST}:{port}"
        self.log_path = log_path
        self.kill_signal = kill_signal
        environment = {"PATH": os.environ["PATH"], "HOME": str(log_path.parent), **(variables or {})}
        self.popen_options = {"cwd": log_path.parent, "env": environment, **popen_options}

    def spawn_process(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(self.command, stdout=log_file, stderr=log_file, **self.popen_options)

    async def is_ready(self):
        assert self.process.poll() is None, f"command={self.command} exited:\n{self.log_path.read_text()}"
        return is_listening(self.port)

    async def start(self):
        self.spawn_process()
        try:
            await wait_until(self.is_ready)
        except TimeoutError:
            await self.kill()
            raise

    async def kill(self):
        self.process.send_signal(self.kill_signal)
        await self.wait_for_exit()

    async def wait_for_exit(self):
        return await asyncio.to_thread(self.process.wait, EXIT_TIMEOUT_SECONDS)

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception):
        await self.kill()


class JsonServer:
    """A stand-in for an HTTP provider. It records each POST, and answers with create_response(path, body)."""

    def __init__(self, create_response):
        self.create_response = create_response
        self.port = allocate_port()
        self.url = f"http://{HOST}:{self.port}"
        self.requests = []
        # A test clears this to hold responses back.
        self.may_respond = threading.Event()
        self.may_respond.set()

    def list_bodies(self, path):
        return [body for request_path, body in self.requests if request_path == path]

    async def start(self):
        stand_in = self

        class RequestHandler(BaseHTTPRequestHandler):
            def do_POST(self):
                body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
                stand_in.requests.append((self.path, body))
                stand_in.may_respond.wait(EXIT_TIMEOUT_SECONDS)
                self.send_response(200)
                self.end_headers()
                self.wfile.write(json.dumps(stand_in.create_response(self.path, body)).encode())

            def log_message(self, *_arguments):
                pass

        self.server = ThreadingHTTPServer((HOST, self.port), RequestHandler)
        threading.Thread(target=self.server.serve_forever, daemon=True).start()

    async def kill(self):
        await asyncio.to_thread(self.server.shutdown)
        self.server.server_close()

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception):
        await self.kill()

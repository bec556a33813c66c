"""Controls the SMS centre simulator in dev/smsc/, which runs as a process on loopback."""

import json

import httpx2

from tests.processes import LOOPBACK_HOST, SERVER_DIRECTORY, ManagedProcess, find_free_port


class Smsc(ManagedProcess):
    """Its log outlives a restart, so it shows everything that any owner has received."""

    def __init__(self, directory, tls_pem_path=None):
        self.log_path = directory / "smsc.jsonl"
        self.log_path.touch()
        self.smpp_port = find_free_port()
        self.uses_tls = tls_pem_path is not None
        control_port = find_free_port()
        command = ["node", "--import", "tsx", "dev/smsc/main.ts", "--log", self.log_path]
        command += ["--port", self.smpp_port, "--control-port", control_port]
        command += ["--tls-pem", tls_pem_path] if self.uses_tls else []
        super().__init__(command, directory=SERVER_DIRECTORY.parent, port=control_port)

    def build_environment(self):
        return {
            "SMPP_HOST": LOOPBACK_HOST,
            "SMPP_PORT": self.smpp_port,
            "SMPP_TLS": self.uses_tls,
            "SMPP_SYSTEM_ID": "skydure",
            "SMPP_PASSWORD": "skydure",
            "SMPP_RATE_PER_SECOND": 1000,
            "SMPP_RECONNECT_SECONDS": 0.1,
        }

    def send_command(self, name, body=None):
        url = f"http://{LOOPBACK_HOST}:{self.port}/{name}"
        httpx2.post(url, json=body, trust_env=False).raise_for_status()

    def set_behavior(self, **behavior):
        self.send_command("behavior", behavior)

    def release_held(self):
        self.send_command("release")

    def drop_connections(self):
        self.send_command("drop")

    def reset(self):
        self.send_command("reset")
        self.log_path.write_text("")

    def read_log(self, entry_type):
        # The last item is empty, or a line that is still being written.
        lines = self.log_path.read_bytes().split(b"\n")[:-1]
        return [entry for entry in map(json.loads, lines) if entry["type"] == entry_type]

    def list_messages(self):
        return self.read_log("message")

    def list_bodies(self):
        return [message["body"] for message in self.list_messages()]

    def list_acknowledged_ids(self):
        return [entry["id"] for entry in self.read_log("acknowledgement")]

import json

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

TIMEOUT_SECONDS = 30


class DeviceSocket:
    """A blocking client of the server's socket."""

    def __init__(self, server_url):
        self.connection = connect(f"{server_url.replace('http', 'ws', 1)}/socket")

    def __enter__(self):
        self.connection.__enter__()
        return self

    def __exit__(self, *exception_info):
        self.connection.close()

    def send(self, message_type, **fields):
        self.connection.send(json.dumps({"type": message_type, **fields}))

    def receive(self):
        return json.loads(self.connection.recv(TIMEOUT_SECONDS))

    def receive_type(self, message_type):
        """Skips messages of other types."""
        while (message := self.receive())["type"] != message_type:
            pass
        return message

    def receive_pending(self):
        """Returns the messages that precede the answer to a ping."""
        self.send("ping")
        messages = []
        while (message := self.receive())["type"] != "pong":
            messages.append(message)
        return messages

    def receive_close_code(self):
        try:
            while True:
                self.receive()
        except ConnectionClosed as closed:
            return closed.rcvd.code

    def authenticate(self, token):
        self.send("authenticate", token=token)
        self.receive_type("ready")

from django.core.mail.backends.base import BaseEmailBackend

from notifications.gateway import PushGateway


class FailingPushGateway(PushGateway):
    def send(self, user_ids, title, body, data):
        raise ConnectionRefusedError


class FailingEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages):
        raise ConnectionRefusedError

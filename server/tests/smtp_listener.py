"""A minimal SMTP server on loopback, since the standard library no longer has one."""

import email
import email.policy
import ssl
from socketserver import StreamRequestHandler, TCPServer


class SmtpHandler(StreamRequestHandler):
    is_encrypted = False

    def handle(self):
        if self.server.security == "tls":
            self.start_tls()
        self.reply("220 localhost")
        while line := self.rfile.readline():
            verb, _, argument = line.decode().strip().partition(" ")
            match verb.upper():
                case "EHLO" if self.server.security == "starttls" and not self.is_encrypted:
                    self.reply("250-localhost\r\n250 STARTTLS")
                case "STARTTLS":
                    self.reply("220 Ready")
                    self.start_tls()
                case "EHLO":
                    self.reply("250-localhost\r\n250 AUTH PLAIN")
                case "AUTH":
                    self.server.credentials.append(argument.removeprefix("PLAIN "))
                    self.reply("235 Authenticated")
                case "RCPT" if self.server.rejects_recipients:
                    self.reply(f"550 No mailbox {argument}")
                case "RCPT":
                    self.server.recipients.append(argument.partition(":")[2].strip("<>"))
                    self.reply("250 OK")
                case "DATA":
                    self.receive_message()
                case "QUIT":
                    return self.reply("221 Bye")
                case _:
                    self.reply("250 OK")

    def start_tls(self):
        self.request = self.server.ssl_context.wrap_socket(self.request, server_side=True)
        self.setup()
        self.is_encrypted = True

    def finish(self):
        super().finish()
        # The server closes only the socket that it accepted, not its TLS wrapper.
        self.request.close()

    def receive_message(self):
        self.reply("354 End with a dot")
        content = b"".join(iter(self.rfile.readline, b".\r\n"))
        self.server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        self.reply("250 Queued")

    def reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())


class SmtpListener(TCPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.security = "none"
        self.ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.rejects_recipients = False
        self.credentials = []
        self.recipients = []
        self.messages = []

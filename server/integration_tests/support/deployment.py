import asyncio
import subprocess
from dataclasses import dataclass
from pathlib import Path

from dev.environment import FONT_DIRECTORY
from integration_tests.support import services
from integration_tests.support.servers import HOST, JsonServer, ServerProcess, allocate_port

WEBHOOK_SECRET = "whsec_aW50ZWdyYXRpb24tdGVzdC13ZWJob29rcw=="


@dataclass
class Deployment:
    """An installed `waxwing` command, the services that it uses, and its first API and worker processes."""

    executable: Path
    directory: Path
    postgres: services.PostgresServer
    storage: services.MinioServer
    smtp: services.MailpitServer
    push: JsonServer
    payments: JsonServer
    sms_and_fulfillment: JsonServer

    def __post_init__(self):
        self.api = self.create_api()
        self.worker = self.create_worker()

    def create_variables(self, **overrides):
        return {
            "DATABASE_URL": self.postgres.get_database_url(),
            "SECRET_KEY": "integration-test-secret-key-0000000000",
            "PUBLIC_URL": f"http://{HOST}",
            "SUPPORT_EMAIL": "support@example.com",
            "CURRENCY": "CNY",
            "PRINT_FEE_CENTS": "1200",
            "FONT_DIRECTORY": str(FONT_DIRECTORY),
            "S3_ENDPOINT_URL": self.storage.url,
            "S3_BUCKET": self.storage.settings.s3_bucket,
            "S3_ACCESS_KEY_ID": services.USERNAME,
            "S3_SECRET_ACCESS_KEY": services.PASSWORD,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp.smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_FROM_ADDRESS": self.smtp.settings.smtp_from_address,
            "SMTP_USERNAME": services.USERNAME,
            "SMTP_PASSWORD": services.PASSWORD,
            "EXPO_PUSH_URL": self.push.url,
            "PAYMENT_GATEWAY_URL": self.payments.url,
            "PAYMENT_GATEWAY_TOKEN": "payment-token",
            "PAYMENT_WEBHOOK_SECRET": WEBHOOK_SECRET,
            "SMS_GATEWAY_URL": f"{self.sms_and_fulfillment.url}/sms",
            "SMS_GATEWAY_TOKEN": "sms-token",
            "FULFILLMENT_URL": self.sms_and_fulfillment.url,
            "FULFILLMENT_TOKEN": "fulfillment-token",
            "FULFILLMENT_WEBHOOK_SECRET": WEBHOOK_SECRET,
            **overrides,
        }

    def create_api(self, **overrides):
        port = allocate_port()
        variables = self.create_variables(PUBLIC_URL=f"http://{HOST}:{port}", **overrides)
        return ServerProcess([self.executable, "api", "--port", port], port, self.directory / "api.log", variables)

    def create_worker(self):
        port = allocate_port()
        variables = self.create_variables(METRICS_PORT=str(port))
        return ServerProcess([self.executable, "worker"], port, self.directory / "worker.log", variables)

    async def run_command(self, *arguments, **overrides):
        """Return the output of `waxwing ARGUMENTS`, which must succeed."""
        options = {"env": self.create_variables(**overrides), "cwd": self.directory, "capture_output": True}
        result = await asyncio.to_thread(subprocess.run, [self.executable, *arguments], text=True, **options)
        assert result.returncode == 0, f"arguments={arguments} failed:\n{result.stdout}{result.stderr}"
        return result.stdout

    def read_logs(self):
        return self.api.log_path.read_text() + self.worker.log_path.read_text()

from datetime import UTC, datetime
from uuid import uuid4

from standardwebhooks.webhooks import Webhook


def create_webhook_headers(secret: str, body: str, signed_at: datetime | None = None) -> dict[str, str]:
    """Return the Standard Webhooks headers that sign body with secret."""
    message_id = f"msg_{uuid4().hex}"
    signed_at = signed_at or datetime.now(UTC)
    return {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(signed_at.timestamp())),
        "webhook-signature": Webhook(secret).sign(message_id, signed_at, body),
    }

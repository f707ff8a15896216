"""Verification of incoming webhooks, signed as in Standard Webhooks (standardwebhooks.com)."""

from collections.abc import Mapping
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, SecretStr, ValidationError
from standardwebhooks.webhooks import EmptyWebhookSecretError, Webhook, WebhookVerificationError

from waxwing.core.errors import InvalidRequestError, UnauthorizedError

EventT = TypeVar("EventT", bound=BaseModel)


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    try:
        Webhook(secret.get_secret_value())
    except (EmptyWebhookSecretError, ValueError):
        raise ValueError("secret is not base64 with an optional whsec_ prefix") from None
    return secret


# Checked at start-up, since the first payment's webhook would otherwise be the first use.
WebhookSecret = Annotated[SecretStr, AfterValidator(validate_webhook_secret)]


def verify_webhook(secret: SecretStr, body: bytes, headers: Mapping[str, str], event_class: type[EventT]) -> EventT:
    """Return body as event_class if headers hold a signature by secret that is at most 5 minutes old."""
    try:
        Webhook(secret.get_secret_value()).verify(body, dict(headers), json_parse=False)
    except WebhookVerificationError as error:
        raise UnauthorizedError(f"webhook verification failed: {error}") from error
    try:
        return event_class.model_validate_json(body)
    except ValidationError as error:
        raise InvalidRequestError(f"webhook body is not a valid {event_class.__name__}") from error

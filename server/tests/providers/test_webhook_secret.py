import pytest
from pydantic import ValidationError

from waxwing.providers.payments import PaymentGatewaySettings


@pytest.mark.parametrize("secret", ["", "whsec_", "whsec_abcde"])
def test_unusable_secret_is_refused_at_start_up(secret):
    with pytest.raises(ValidationError, match="not base64"):
        PaymentGatewaySettings(
            payment_gateway_url="http://127.0.0.1", payment_gateway_token="token", payment_webhook_secret=secret
        )

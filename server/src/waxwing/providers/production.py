import httpx

from waxwing.core.clock import SystemClock
from waxwing.providers.email import SmtpEmailSender, SmtpSettings
from waxwing.providers.fulfillment import FulfillmentSettings, HttpFulfillmentService
from waxwing.providers.payments import HttpPaymentGateway, PaymentGatewaySettings
from waxwing.providers.push import ExpoPushService, ExpoPushSettings
from waxwing.providers.registry import Providers
from waxwing.providers.sms import HttpSmsSender, SmsGatewaySettings
from waxwing.providers.storage import S3MediaStorage, S3Settings

HTTP_TIMEOUT_SECONDS = 10
PROVIDER_SETTINGS_CLASSES = (
    ExpoPushSettings,
    FulfillmentSettings,
    PaymentGatewaySettings,
    S3Settings,
    SmsGatewaySettings,
    SmtpSettings,
)


def create_production_providers() -> Providers:
    http_client = httpx.AsyncClient(timeout=HTTP_TIMEOUT_SECONDS)
    return Providers(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(SmtpSettings()),
        fulfillment_service=HttpFulfillmentService(FulfillmentSettings(), http_client),
        media_storage=S3MediaStorage(S3Settings()),
        payment_gateway=HttpPaymentGateway(PaymentGatewaySettings(), http_client),
        push_service=ExpoPushService(ExpoPushSettings(), http_client),
        sms_sender=HttpSmsSender(SmsGatewaySettings(), http_client),
    )

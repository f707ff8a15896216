from dataclasses import dataclass

from waxwing.core.clock import Clock
from waxwing.providers.email import EmailSender
from waxwing.providers.fulfillment import FulfillmentService
from waxwing.providers.payments import PaymentGateway
from waxwing.providers.push import PushService
from waxwing.providers.sms import SmsSender
from waxwing.providers.storage import MediaStorage


@dataclass(frozen=True)
class Providers:
    """The outside services. An entry point chooses the implementations and passes them to `create_app`."""

    clock: Clock
    email_sender: EmailSender
    fulfillment_service: FulfillmentService
    media_storage: MediaStorage
    sms_sender: SmsSender
    push_service: PushService
    payment_gateway: PaymentGateway

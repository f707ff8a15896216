import pytest
from pydantic import SecretStr

from waxwing.providers.email import SmtpEmailSender
from waxwing.providers.errors import ProviderError


@pytest.fixture
def deliver_email(mailpit, http_client):
    """Return a function that sends an e-mail and returns the message that Mailpit received."""

    async def send_and_fetch(subject, body):
        await SmtpEmailSender(mailpit.settings).send_email("mei@example.com", subject, body)
        return (await http_client.get(f"{mailpit.url}/api/v1/message/latest")).raise_for_status().json()

    return send_and_fetch


async def test_message_has_its_sender_and_recipient(deliver_email):
    message = await deliver_email("Your code", "047593")

    assert message["From"] == {"Name": "Waxwing", "Address": "post@waxwing.example"}
    assert [recipient["Address"] for recipient in message["To"]] == ["mei@example.com"]


async def test_chinese_subject_and_body_arrive_intact(deliver_email):
    message = await deliver_email("你有一封信", "验证码：047593")

    assert (message["Subject"], message["Text"].strip()) == ("你有一封信", "验证码：047593")


async def test_line_break_in_the_subject_adds_no_header(deliver_email):
    message = await deliver_email("From Lena\nCc: other@example.com", "Hello")

    assert (message["Subject"], message["Cc"] or []) == ("From Lena Cc: other@example.com", [])


@pytest.mark.parametrize(
    "changed_settings",
    [{"smtp_password": SecretStr("wrong-password")}, {"smtp_security": "starttls"}],
    ids=["wrong password", "server without STARTTLS"],
)
async def test_refused_connection_raises_provider_error(mailpit, changed_settings):
    sender = SmtpEmailSender(mailpit.settings.model_copy(update=changed_settings))

    with pytest.raises(ProviderError):
        await sender.send_email("mei@example.com", "Your code", "047593")

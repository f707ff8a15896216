from collections.abc import Sequence

from waxwing.providers.errors import ProviderError
from waxwing.providers.push import PushMessage, PushOutcome


class FakePushService:
    """Keeps its messages in memory. A ticket id is the index of its message."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []
        self.unregistered_tokens: set[str] = set()
        self.is_available = True

    async def send_messages(self, messages: Sequence[PushMessage]) -> PushOutcome:
        if not self.is_available:
            raise ProviderError("FakePushService has is_available=False")
        tickets = {str(index): message.token for index, message in enumerate(messages, len(self.messages))}
        self.messages += messages
        return PushOutcome(tickets, [])

    async def find_unregistered_tickets(self, ticket_ids: Sequence[str]) -> list[str]:
        tokens = {str(index): message.token for index, message in enumerate(self.messages)}
        return [ticket_id for ticket_id in ticket_ids if tokens.get(ticket_id) in self.unregistered_tokens]

    def reset(self) -> None:
        self.messages.clear()
        self.unregistered_tokens.clear()
        self.is_available = True

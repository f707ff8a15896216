from uuid import UUID

from pydantic import Field

from waxwing.auth.contacts import Contact, ContactKind, parse_contact
from waxwing.core.schemas import ApiModel
from waxwing.core.text import Language


class ContactInput(ApiModel):
    kind: ContactKind
    value: str = Field(max_length=320)
    region: str | None = Field(default=None, pattern=r"^[A-Z]{2}$")

    def to_contact(self) -> Contact:
        return parse_contact(self.kind, self.value, self.region)


class CodeRequest(ApiModel):
    contact: ContactInput
    language: Language = Language.ENGLISH


class CodeReceipt(ApiModel):
    normalized_contact: str


class CodeVerification(ApiModel):
    contact: ContactInput
    code: str = Field(max_length=32)


class SessionGrant(ApiModel):
    token: str
    user_id: UUID

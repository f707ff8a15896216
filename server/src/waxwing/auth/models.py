from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waxwing.core.database import Base


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    # An E.164 phone number or a lower-case e-mail address.
    contact: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

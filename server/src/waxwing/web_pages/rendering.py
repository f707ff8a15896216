from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date
from jinja2 import Environment, PackageLoader, StrictUndefined

from waxwing.core.text import Language
from waxwing.letters.artwork import get_paper_color
from waxwing.users.models import User
from waxwing.web_pages.texts import PAGE_TEXTS

TEMPLATES = Environment(
    loader=PackageLoader("waxwing.web_pages"), autoescape=True, undefined=StrictUndefined, trim_blocks=True
)
TEMPLATES.globals["get_paper_color"] = get_paper_color

DATE_LOCALES = {Language.ENGLISH: "en_GB", Language.CHINESE: "zh_CN"}


@dataclass(frozen=True)
class MediaPaths:
    """Where a page finds an upload and its thumbnail or poster."""

    file: str
    thumbnail: str


@dataclass(frozen=True)
class PageRenderer:
    language: Language
    time_zone: str

    def render_page(self, template_name: str, root: str = "", **values: object) -> str:
        """Return a page. root is the relative path from the page to the directory that holds `assets/`."""
        return TEMPLATES.get_template(template_name).render(page=self, root=root, **values)

    def translate(self, key: str, **values: object) -> str:
        return PAGE_TEXTS[key].render(self.language, **values)

    def format_date(self, instant: datetime, pattern: str = "long") -> str:
        return format_date(instant.astimezone(ZoneInfo(self.time_zone)), pattern, DATE_LOCALES[self.language])

    def get_display_name(self, user: User) -> str:
        return self.translate("deleted_account") if user.is_deleted else user.nickname

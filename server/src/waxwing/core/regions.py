import phonenumbers
from babel import Locale

from waxwing.core.text import Language


def list_regions() -> list[dict[str, object]]:
    """Return each country's calling code and names. The app needs them because Hermes has no Intl.DisplayNames."""
    return [
        {
            "code": code,
            "callingCode": phonenumbers.country_code_for_region(code),
            "names": {language: Locale(language).territories[code] for language in Language},
        }
        for code in sorted(phonenumbers.SUPPORTED_REGIONS)
    ]

import pytest
from pydantic import ValidationError

from tests.support.money import ADDRESS
from waxwing.gifts.addresses import PostalAddress


@pytest.mark.parametrize(
    ("field_name", "typed_value", "expected_value"),
    [
        ("postcode", " bs1  4st ", "BS1 4ST"),
        ("postcode", "３１０００７", "310007"),
        ("postcode", "", ""),
        ("phone", "\u202a+44 (0)7400-123456\u202c", "+44 (0)7400-123456"),
        ("phone", "", ""),
        ("line1", "西湖区梅园路 18 号\n3 幢", "西湖区梅园路 18 号 3 幢"),
    ],
)
def test_typed_value_is_normalized(field_name, typed_value, expected_value):
    address = PostalAddress.model_validate({**ADDRESS, field_name: typed_value})

    assert getattr(address, field_name) == expected_value


@pytest.mark.parametrize(
    ("field_name", "typed_value"),
    [("name", " "), ("line1", ""), ("city", ""), ("country", "ZZ"), ("phone", "call me"), ("phone", "12")],
)
def test_unusable_value_is_refused(field_name, typed_value):
    with pytest.raises(ValidationError, match=field_name):
        PostalAddress.model_validate({**ADDRESS, field_name: typed_value})

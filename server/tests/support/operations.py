"""The operations of the OpenAPI file, and a valid body for each one that takes JSON."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.support import money
from tests.support.gallery import HISTORICAL_LETTER
from tests.support.goods import create_gift_item
from tests.support.intimate_accounts import create_account_input
from tests.support.letters import create_content
from tests.support.resources import IMPORTANT_DAY
from tests.support.worries import create_reward_item

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    query_names: tuple[str, ...]
    takes_json: bool

    @property
    def is_for_moderators(self):
        return self.path.startswith("/moderation/")


OPERATIONS = [
    Operation(
        name=definition["operationId"],
        method=method.upper(),
        path=path,
        query_names=tuple(item["name"] for item in definition.get("parameters", []) if item["in"] == "query"),
        takes_json="application/json" in definition.get("requestBody", {}).get("content", {}),
    )
    for path, definitions in json.loads(OPENAPI_PATH.read_text("utf-8"))["paths"].items()
    for method, definition in definitions.items()
]


def create_media_draft_body(ids):
    drawing = {"width": 300, "height": 200, "strokes": [{"color": "#234A70", "size": 3, "points": [[1, 2, 0.5]]}]}
    content = create_content() | {"recipient": {"kind": "friend", "id": ids["user_id"], "name": "Mei"}}
    content["elements"] = [
        {"id": str(uuid4()), "kind": "photo", "mediaKey": ids["key"], "caption": "Plums"},
        {"id": str(uuid4()), "kind": "handwriting", "mediaKey": ids["key"], "drawing": drawing},
    ]
    return {"baseRevision": 0, "content": content}


def create_valid_bodies(resources):
    """Return, by operation name, a body of each shape that the operation takes. A new operation needs an entry."""
    ids, draft = resources.path_values, resources.draft
    contact = {"kind": "phone", "value": "07400 123456", "region": "GB"}
    text = {"text": "Some words"}
    order_items = [
        money.create_envelope_item(draft),
        create_gift_item(draft, resources.gift),
        create_reward_item(ids["worry_id"], ids["answer_id"]),
    ]
    bodies = {
        "activate_intimate_account": {"code": "ABCD2345"},
        "add_historical_letter": HISTORICAL_LETTER,
        "add_intimate_entry": {"kind": "photo", "mediaKey": ids["key"], **text},
        "add_room_members": {"friendIds": [ids["user_id"]]},
        "change_contact": {"contact": contact, "code": "123456"},
        "create_answer": text,
        "create_comment": text,
        "create_intimate_account": create_account_input("futureChild", due_date=resources.today),
        "create_order": [{"id": str(uuid4()), "item": item} for item in order_items],
        "create_report": {"targetType": "user", "targetId": ids["user_id"], "reason": "spam", "details": "Adverts"},
        "create_room": {"name": "Walk", "friendIds": [ids["user_id"]]},
        "create_withdrawal": money.create_withdrawal_body(100),
        "create_worry": text,
        "delete_own_account": {"shouldDeletePosts": True, "forfeitedCents": 1},
        "list_media_urls": {"keys": [ids["key"]]},
        "mark_room_read": {"sequence": 1},
        "publish_letter": {"title": "A letter", "note": "A note"},
        "register_push_token": {"token": "ExponentPushToken[abc]"},
        "rename_room": {"name": "Walk"},
        "replace_step_days": {"days": [{"date": resources.today, "stepCount": 100}], "utcOffsetMinutes": 0},
        "request_code": [{"contact": contact}, {"contact": {"kind": "email", "value": "mei@example.com"}}],
        "save_draft": [{"baseRevision": 0, "content": create_content()}, create_media_draft_body(ids)],
        "save_important_day": IMPORTANT_DAY,
        "send_friend_request": {"publicId": "ABCD2345"},
        "send_letter": {"revision": draft["revision"]},
        "send_room_message": text,
        "suspend_case_author": {"reason": "spam"},
        "update_intimate_account": create_account_input(),
        "update_locale": {"language": "en", "timeZone": "Europe/London"},
        "update_profile": {"nickname": "Lena", "avatarMediaKey": ids["key"], "avatarColorIndex": 0},
        "update_push_preferences": {"mutedCategories": ["money"]},
        "update_step_sharing": {"isSharing": True},
        "update_worry_resolution": {"isResolved": False},
        "verify_code": {"contact": contact, "code": "123456"},
    }
    return {name: body if isinstance(body, list) else [body] for name, body in bodies.items()}

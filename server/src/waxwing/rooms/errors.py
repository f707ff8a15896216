from waxwing.core.errors import ApiError


class RoomFullError(ApiError):
    status_code = 409
    code = "room_full"


class RoomMemberNotFriendError(ApiError):
    status_code = 422
    code = "room_member_not_friend"

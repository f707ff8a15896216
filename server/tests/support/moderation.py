from sqlalchemy import update

from waxwing.users.models import Role, User


async def create_moderator(create_client, begin_transaction):
    client = await create_client("Moderator")
    async with begin_transaction() as session:
        await session.execute(update(User).filter_by(id=client.user.id).values(role=Role.MODERATOR))
    return client


async def post_report(client, target_type, target_id, reason="spam", details=""):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason, "details": details}
    return await client.post("/reports", json=body)


async def create_reports(create_client, target_type, target_id, reporter_count=3):
    """Report a target as reporter_count new users, and return their clients."""
    reporters = [await create_client("Reporter") for _ in range(reporter_count)]
    for reporter in reporters:
        (await post_report(reporter, target_type, target_id)).raise_for_status()
    return reporters


async def decide_first_case(moderator, decision, case_filter="open"):
    """Apply `remove`, `restore` or `suspend` to the first case of a list, and return the case's path."""
    [case, *_] = await moderator.get_items("/moderation/cases", filter=case_filter)
    path = f"/moderation/cases/{case['id']}"
    if decision == "suspend":
        (await moderator.put(f"{path}/suspension", json={"reason": "harassment"})).raise_for_status()
    else:
        (await moderator.post(f"{path}/{decision}")).raise_for_status()
    return path

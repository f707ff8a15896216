async def post_worry(author, text="How do grown-ups make friends?"):
    return (await author.post("/worries", json={"text": text})).raise_for_status().json()["id"]


async def post_answer(author, worry_id, text="Join the same class every week."):
    return (await author.post(f"/worries/{worry_id}/answers", json={"text": text})).raise_for_status().json()["id"]


def create_reward_item(worry_id, answer_id=None, share_count=1):
    terms = {"amountCents": 520, "greeting": "", "shareCount": share_count}
    return {"kind": "reward", "worryId": worry_id, "answerId": answer_id, **terms}

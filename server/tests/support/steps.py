async def sync_steps(client, step_counts_by_date, utc_offset_minutes=0):
    days = [{"date": str(date), "stepCount": step_count} for date, step_count in step_counts_by_date.items()]
    return await client.put("/steps", json={"days": days, "utcOffsetMinutes": utc_offset_minutes})


async def get_ranking(client):
    return [(entry["user"]["nickname"], entry["stepCount"]) for entry in await client.get_items("/steps/ranking")]

def get_push_token(client):
    return f"ExponentPushToken[{client.user.id}]"


async def register_push_token(client):
    (await client.put("/push/token", json={"token": get_push_token(client)})).raise_for_status()


async def receive_pushes(environment, client):
    """Run the worker once, and return the messages for the token that register_push_token gave client."""
    await environment.run_worker_tasks()
    return [message for message in environment.push_service.messages if message.token == get_push_token(client)]

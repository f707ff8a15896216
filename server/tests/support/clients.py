import httpx

BASE_URL = "http://127.0.0.1"


class ApiClient(httpx.AsyncClient):
    """An in-process HTTP client, signed in as `user` unless that is None."""

    def __init__(self, app, user=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=httpx.ASGITransport(app), base_url=BASE_URL, headers=headers)
        self.user = user
        self.token = token

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def get_items(self, path, **params):
        return (await self.get_json(path, **params))["items"]


def get_error_code(response):
    assert response.is_error, f"expected an error, received status_code={response.status_code}"
    return response.json()["code"]

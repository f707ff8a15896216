"""Stand-in for S3: a local directory, served through expiring signed URLs."""

import asyncio
import hmac
import secrets
import shutil
import time
from collections.abc import AsyncIterator, Sequence
from datetime import timedelta
from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from waxwing.core.errors import ForbiddenError, NotFoundError
from waxwing.providers.errors import ProviderError
from waxwing.providers.storage import CHUNK_BYTES

router = APIRouter()


class LocalMediaStorage:
    def __init__(self, directory: Path, public_url: str) -> None:
        self.directory = directory
        self.public_url = public_url
        self.signing_key = secrets.token_bytes()

    def reset(self) -> None:
        shutil.rmtree(self.directory, ignore_errors=True)

    async def put_object(self, name: str, path: Path, content_type: str) -> None:
        destination = self.directory / name
        destination.parent.mkdir(parents=True, exist_ok=True)
        await asyncio.to_thread(shutil.copyfile, path, destination)

    async def stream_object(self, name: str) -> AsyncIterator[bytes]:
        path = self.directory / name
        if not path.is_file():
            raise ProviderError(f"object name={name} does not exist")
        with path.open("rb") as file:
            while chunk := await asyncio.to_thread(file.read, CHUNK_BYTES):
                yield chunk

    async def delete_object(self, name: str) -> None:
        (self.directory / name).unlink(missing_ok=True)

    async def sign_urls(self, names: Sequence[str], ttl: timedelta) -> dict[str, str]:
        expires = int(time.time() + ttl.total_seconds())
        return {
            name: f"{self.public_url}/dev/storage/{name}?expires={expires}&signature={self.sign_name(name, expires)}"
            for name in names
        }

    def sign_name(self, name: str, expires: int) -> str:
        return hmac.digest(self.signing_key, f"{name}:{expires}".encode(), "sha256").hex()


@router.get("/dev/storage/{name:path}")
def download_object(name: str, expires: int, signature: str, request: Request) -> FileResponse:
    storage: LocalMediaStorage = request.app.state.environment.media_storage
    if not hmac.compare_digest(signature.encode(), storage.sign_name(name, expires).encode()) or expires < time.time():
        raise ForbiddenError("signature is invalid or expired")
    path = storage.directory / name
    if not path.is_file():
        raise NotFoundError(f"object name={name} does not exist")
    return FileResponse(path)

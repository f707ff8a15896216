import asyncio
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import closing, contextmanager
from datetime import timedelta
from pathlib import Path
from typing import Literal, Protocol

import boto3
from boto3.exceptions import Boto3Error
from boto3.s3.transfer import TransferConfig
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr
from pydantic_settings import BaseSettings

from waxwing.providers.errors import ProviderError

CHUNK_BYTES = 256 * 1024
CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 30
TRANSFER_CONFIG = TransferConfig(multipart_threshold=100 * 1024 * 1024, use_threads=False)


class MediaStorage(Protocol):
    """A private object store. Every method raises ProviderError on failure."""

    async def put_object(self, name: str, path: Path, content_type: str) -> None: ...

    def stream_object(self, name: str) -> AsyncIterator[bytes]: ...

    async def delete_object(self, name: str) -> None:
        """Delete the object. An absent object is not an error."""

    async def sign_urls(self, names: Sequence[str], ttl: timedelta) -> dict[str, str]:
        """Return a URL for each name, which allows GET with Range for ttl."""


class S3Settings(BaseSettings):
    s3_endpoint_url: str
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_addressing_style: Literal["path", "virtual"] = "path"


@contextmanager
def translate_errors(operation: str) -> Iterator[None]:
    try:
        yield
    except (Boto3Error, BotoCoreError, ClientError) as error:
        raise ProviderError(f"S3 operation={operation} failed with {type(error).__name__}") from error


class S3MediaStorage:
    def __init__(self, settings: S3Settings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                s3={"addressing_style": settings.s3_addressing_style},
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": 2},
                # Several S3-compatible services reject the optional checksum trailers.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )

    async def put_object(self, name: str, path: Path, content_type: str) -> None:
        # upload_file streams from disk and switches to multipart, which an export over 5 GB needs.
        with translate_errors("PutObject"):
            await asyncio.to_thread(
                self.client.upload_file,
                str(path),
                self.bucket,
                name,
                {"ContentType": content_type},
                Config=TRANSFER_CONFIG,
            )

    async def stream_object(self, name: str) -> AsyncIterator[bytes]:
        with translate_errors("GetObject"):
            response = await asyncio.to_thread(self.client.get_object, Bucket=self.bucket, Key=name)
            with closing(response["Body"]) as body:
                while chunk := await asyncio.to_thread(body.read, CHUNK_BYTES):
                    yield chunk

    async def delete_object(self, name: str) -> None:
        with translate_errors("DeleteObject"):
            await asyncio.to_thread(self.client.delete_object, Bucket=self.bucket, Key=name)

    async def sign_urls(self, names: Sequence[str], ttl: timedelta) -> dict[str, str]:
        def sign_url(name: str) -> str:
            parameters = {"Bucket": self.bucket, "Key": name}
            return self.client.generate_presigned_url("get_object", parameters, int(ttl.total_seconds()))

        with translate_errors("Presign"):
            return await asyncio.to_thread(lambda: {name: sign_url(name) for name in names})

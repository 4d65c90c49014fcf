"""Storage for photo files."""

import asyncio
import os
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os


@dataclass(frozen=True)
class BlobInfo:
    path: str
    modified_at: datetime


class BlobNotFoundError(Exception):
    pass


class BlobStoreError(Exception):
    """The store cannot be read or written. The API answers 503."""


class BlobStore(Protocol):
    """Paths are relative and use `/` as the separator."""

    async def write(self, path: str, content: bytes) -> None:
        """Stores `content` atomically. It survives a power loss once this returns."""

    async def read(self, path: str) -> bytes:
        """Returns the content, or raises `BlobNotFoundError`."""

    async def delete(self, path: str) -> None:
        """Removes the blob if it exists."""

    async def list_blobs(self, prefix: str = "") -> list[BlobInfo]:
        """Lists the blobs under the directory `prefix`, leftovers of failed writes included."""


class DirectoryBlobStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    async def write(self, path: str, content: bytes) -> None:
        file_path = self._resolve_path(path)
        temporary_path = file_path.with_name(f"{file_path.name}.{uuid4().hex}.tmp")
        try:
            await aiofiles.os.makedirs(file_path.parent, exist_ok=True)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(temporary_path, file_path)
            await asyncio.to_thread(self._sync_parent_directories, file_path)
        except OSError as error:
            raise BlobStoreError(f"Cannot write {path}: {error.strerror}") from error

    async def read(self, path: str) -> bytes:
        try:
            async with aiofiles.open(self._resolve_path(path), "rb") as file:
                return await file.read()
        except FileNotFoundError as error:
            raise BlobNotFoundError(path) from error
        except OSError as error:
            raise BlobStoreError(f"Cannot read {path}: {error.strerror}") from error

    async def delete(self, path: str) -> None:
        try:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self._resolve_path(path))
        except OSError as error:
            raise BlobStoreError(f"Cannot delete {path}: {error.strerror}") from error

    async def list_blobs(self, prefix: str = "") -> list[BlobInfo]:
        return await asyncio.to_thread(self._scan_directory, self._resolve_path(prefix))

    def _resolve_path(self, path: str) -> Path:
        relative_path = Path(path)
        if relative_path.is_absolute() or ".." in relative_path.parts:
            raise ValueError(f"Blob path {path!r} is outside the store")
        return self._root_directory / relative_path

    def _sync_parent_directories(self, file_path: Path) -> None:
        # A rename, like a new subdirectory, is durable only once its directory is synced.
        for directory in file_path.relative_to(self._root_directory).parents:
            descriptor = os.open(self._root_directory / directory, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)

    def _scan_directory(self, directory: Path) -> list[BlobInfo]:
        blobs = []
        for file_path in directory.rglob("*"):
            # A concurrent write renames its temporary file during the scan.
            with suppress(FileNotFoundError):
                if file_path.is_file():
                    path = file_path.relative_to(self._root_directory).as_posix()
                    modified_at = datetime.fromtimestamp(file_path.stat().st_mtime, UTC)
                    blobs.append(BlobInfo(path, modified_at))
        return blobs

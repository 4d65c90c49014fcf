from asyncio import run

import pytest

from rokad.gateways.blob_store import BlobNotFoundError, BlobStoreError, DirectoryBlobStore


@pytest.fixture
def store(tmp_path):
    return DirectoryBlobStore(tmp_path / "photos")


def test_written_blob_is_read_back(store):
    run(store.write("a/b.jpg", b"content"))

    assert run(store.read("a/b.jpg")) == b"content"


def test_write_leaves_no_temporary_file(store):
    run(store.write("a/b.jpg", b"content"))

    assert [blob.path for blob in run(store.list_blobs())] == ["a/b.jpg"]


def test_delete_can_be_repeated(store):
    run(store.write("a.jpg", b"content"))

    run(store.delete("a.jpg"))
    run(store.delete("a.jpg"))

    with pytest.raises(BlobNotFoundError):
        run(store.read("a.jpg"))


def test_path_outside_the_store_is_refused(store):
    with pytest.raises(ValueError, match="outside the store"):
        run(store.write("../a.jpg", b"content"))


def test_unwritable_directory_is_a_store_error(store, tmp_path):
    (tmp_path / "photos").write_text("A file where the directory should be")

    with pytest.raises(BlobStoreError):
        run(store.write("a/b.jpg", b"content"))

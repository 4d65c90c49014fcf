from uuid import uuid4

from rokad.tables import metadata


def post_deletion_request(requester, **fields):
    return requester.post("/deletion-requests", json={"id": str(uuid4())} | fields)


def post_closure(admin):
    return post_deletion_request(admin, business_name="Sharma Electricals")


def search_tables(db, *values):
    """Returns the `(table, value)` pairs in which some column of the table contains the value."""
    return [
        (table, value)
        for table in metadata.tables
        for value in values
        if db.execute(
            f'SELECT 1 FROM "{table}" AS entry WHERE strpos(entry::text, :value) > 0',
            value=str(value),
        )
    ]


def list_photo_files(runtime):
    directory = runtime.settings.photo_directory
    return {
        path.relative_to(directory).as_posix() for path in directory.rglob("*") if path.is_file()
    }


def get_photo_paths(*photos):
    return {path for photo in photos for path in (photo.blob_path, photo.thumbnail_path)}

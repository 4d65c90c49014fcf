from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Response, UploadFile

from rokad.auth.dependencies import EmployeeActor, MemberActor
from rokad.auth.errors import EMPLOYEE_ERRORS, MEMBER_ERRORS
from rokad.core.body_limit import MAX_PHOTO_BYTES
from rokad.core.errors import IdConflictError, PhotoTooLargeError, declare_errors
from rokad.core.runtime import RuntimeDependency
from rokad.expenses.errors import ExpenseNotFoundError, InvalidStatusError
from rokad.photos import service
from rokad.photos.errors import PhotoLimitError, PhotoNotFoundError, UnsupportedPhotoError
from rokad.photos.schemas import PhotoResponse, PhotoSize

router = APIRouter(tags=["photos"])

JPEG_MEDIA_TYPE = "image/jpeg"
# `Vary` keeps a shared phone's HTTP cache from serving one user's bill to the next user.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=86400, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


@router.post(
    "/expenses/{expense_id}/photos",
    status_code=201,
    responses=declare_errors(
        *EMPLOYEE_ERRORS,
        ExpenseNotFoundError,
        IdConflictError,
        InvalidStatusError,
        PhotoLimitError,
        PhotoTooLargeError,
        UnsupportedPhotoError,
    ),
)
async def upload_photo(
    runtime: RuntimeDependency,
    actor: EmployeeActor,
    expense_id: UUID,
    file: UploadFile,
    id: Annotated[UUID | None, Form()] = None,
) -> PhotoResponse:
    upload = await file.read()
    if len(upload) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    return await service.store_photo(runtime, actor, expense_id, id or uuid4(), upload)


@router.get(
    "/photos/{photo_id}",
    response_class=Response,
    responses={
        200: {"content": {JPEG_MEDIA_TYPE: {}}},
        **declare_errors(*MEMBER_ERRORS, PhotoNotFoundError),
    },
)
async def get_photo(
    runtime: RuntimeDependency, actor: MemberActor, photo_id: UUID, size: PhotoSize = PhotoSize.FULL
) -> Response:
    content = await service.read_photo(runtime, actor, photo_id, size)
    return Response(content, media_type=JPEG_MEDIA_TYPE, headers=PHOTO_HEADERS)

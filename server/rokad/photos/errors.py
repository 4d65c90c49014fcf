from rokad.core.errors import DomainError, NotFoundError


class PhotoNotFoundError(NotFoundError):
    detail = "The photo does not exist."


class PhotoLimitError(DomainError):
    status_code = 409
    code = "photo_limit"
    detail = "An expense can have at most 10 stored photos at a time."


class UnsupportedPhotoError(DomainError):
    status_code = 415
    code = "unsupported_photo"
    detail = "Only JPEG photos are accepted."

from rokad.core.errors import DomainError


class EmailTakenError(DomainError):
    status_code = 409
    code = "email_taken"
    detail = "Another member of the business has this e-mail address."


class OwnEmailChangeError(DomainError):
    status_code = 409
    code = "own_email_change"
    detail = "Members cannot change their own e-mail address."


class LastAdminError(DomainError):
    status_code = 409
    code = "last_admin"
    detail = "The business must keep one active admin who has signed in."


class MemberHasRecordsError(DomainError):
    status_code = 409
    code = "member_has_records"
    detail = "A member who has records can be deactivated but not deleted."


class MemberErasedError(DomainError):
    status_code = 409
    code = "member_erased"
    detail = "The member's data has been erased, so their records are read-only."


class MemberDeactivatedError(DomainError):
    status_code = 409
    code = "member_deactivated"
    detail = "The operation requires an active member."


class MemberAlreadyJoinedError(DomainError):
    status_code = 409
    code = "member_already_joined"
    detail = "The member has already signed in."


class MemberLimitError(DomainError):
    status_code = 409
    code = "member_limit"
    detail = "A business can have at most 1,000 members."


class TooManyInvitesError(DomainError):
    status_code = 429
    code = "too_many_invites"
    detail = "Too many invites have been sent."

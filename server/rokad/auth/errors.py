from rokad.core.errors import DomainError


class InvalidCodeError(DomainError):
    status_code = 400
    code = "invalid_code"
    detail = "The code is wrong, expired or already used."


class OrganizationRequiredError(DomainError):
    status_code = 400
    code = "organization_required"
    detail = "The account has several memberships, so X-Organization-Id is required."


class InvalidSessionError(DomainError):
    status_code = 401
    code = "invalid_session"
    detail = "The bearer token is missing, invalid, expired or revoked."


class PlanExpiredError(DomainError):
    status_code = 402
    code = "plan_expired"
    detail = "The business's plan has expired."


class AdminRequiredError(DomainError):
    status_code = 403
    code = "admin_required"
    detail = "The operation requires the admin role."


class EmployeeRequiredError(DomainError):
    status_code = 403
    code = "employee_required"
    detail = "The operation requires the employee role."


class MemberInactiveError(DomainError):
    status_code = 403
    code = "member_inactive"
    detail = "The member is deactivated."


class NotAMemberError(DomainError):
    status_code = 403
    code = "not_a_member"
    detail = "The account is not a member of the business."


class BusinessClosingError(DomainError):
    status_code = 403
    code = "business_closing"
    detail = "The business is awaiting deletion."


class TooManyCodesError(DomainError):
    status_code = 429
    code = "too_many_codes"
    detail = "Too many sign-in codes have been requested."


class TooManyAttemptsError(DomainError):
    status_code = 429
    code = "too_many_attempts"
    detail = "The code has had its 5 attempts. Request a new one."


class EmailUnavailableError(DomainError):
    status_code = 503
    code = "email_unavailable"
    detail = "The e-mail could not be sent. Retry later."


# What a route inherits from its dependency, for `declare_errors`.
MEMBER_ERRORS = (
    InvalidSessionError,
    OrganizationRequiredError,
    NotAMemberError,
    MemberInactiveError,
    BusinessClosingError,
)
ADMIN_ERRORS = (*MEMBER_ERRORS, AdminRequiredError)
EMPLOYEE_ERRORS = (*MEMBER_ERRORS, EmployeeRequiredError)

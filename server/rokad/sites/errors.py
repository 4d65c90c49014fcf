from rokad.core.errors import DomainError


class SiteNameTakenError(DomainError):
    status_code = 409
    code = "site_name_taken"
    detail = "Another site of the business has this name."


class SiteLimitError(DomainError):
    status_code = 409
    code = "site_limit"
    detail = "A business can have at most 1,000 sites."

"""Inserts records directly, so that a test's arrangement depends on no route and sends no alert."""

from decimal import Decimal
from uuid import uuid4

from rokad.auth.models import Account, AccountSession
from rokad.auth.sessions import encode_token
from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.core.enums import CashKind, Category, ExpenseStatus, Language, NotificationType, Role
from rokad.deletion.models import DeletionRequest
from rokad.expenses.models import Expense
from rokad.members.models import Member
from rokad.notifications.models import Notification
from rokad.organizations.models import Organization
from rokad.organizations.plan import TRIAL_PERIOD
from rokad.photos.models import ReceiptPhoto
from rokad.sites.models import Site
from tests.support.clients import AccountClient, MemberClient
from tests.support.images import make_jpeg


def make_email():
    return f"user-{uuid4().hex[:8]}@example.com"


class Factory:
    """Keyword arguments override columns. Amounts may be strings."""

    def __init__(self, db, client, runtime):
        self._db = db
        self._client = client
        self._runtime = runtime
        self._clock = runtime.clock

    def create_account(self, email=None, language=Language.ENGLISH):
        now = self._clock.now()
        account = self._db.add(
            Account(email=email or make_email(), language=language, created_at=now)
        )
        session = self._db.add(
            AccountSession(account_id=account.id, created_at=now, last_used_at=now)
        )
        token = encode_token(self._runtime.settings, session)
        return AccountClient(self._client, account.id, account.email, token)

    def create_organization(self, **columns):
        defaults = {
            "name": "Sharma Electricals",
            "default_threshold": Decimal(500),
            "trial_ends_at": self._clock.now() + TRIAL_PERIOD,
        }
        return self._insert(Organization, defaults | columns)

    def create_invited_member(self, organization, **columns):
        """Returns the row of a member who has not signed in."""
        defaults = {
            "org_id": organization.id,
            "email": make_email(),
            "name": "Vijay Singh",
            "role": Role.EMPLOYEE,
        }
        return self._insert(Member, defaults | columns)

    def create_employee(
        self, organization, account=None, email=None, language=Language.ENGLISH, **columns
    ):
        account = account or self.create_account(email, language)
        defaults = {"name": "Ramesh Kumar", "email": account.email, "user_id": account.account_id}
        member = self.create_invited_member(organization, **defaults | columns)
        return MemberClient(
            self._client,
            account.account_id,
            account.email,
            account.token,
            member.id,
            member.org_id,
            member.name,
            member.role,
        )

    def create_admin(self, organization, **options):
        return self.create_employee(
            organization, **{"name": "Anil Sharma", "role": Role.ADMIN} | options
        )

    def create_site(self, organization, **columns):
        return self._insert(Site, {"org_id": organization.id, "name": "Green Park"} | columns)

    def create_cash(self, admin, employee, amount="3000", **columns):
        """A negative `amount` makes a return."""
        defaults = {
            **self._get_owner_columns(employee),
            "kind": CashKind.ASSIGNMENT if Decimal(amount) > 0 else CashKind.RETURN,
            "amount": Decimal(amount),
            "date": self._clock.today(),
            "created_by": admin.id,
            "created_by_name": admin.name,
        }
        return self._insert(CashAssignment, defaults | columns)

    def create_cash_request(self, employee, amount="2000", **columns):
        defaults = {**self._get_owner_columns(employee), "amount": Decimal(amount)}
        return self._insert(CashRequest, defaults | columns)

    def create_expense(self, employee, amount="1200", status=ExpenseStatus.PENDING, **columns):
        """The expense has no photo until `create_photo`."""
        now = self._clock.now()
        is_draft = status == ExpenseStatus.DRAFT_LOCAL
        defaults = {
            **self._get_owner_columns(employee),
            "amount": Decimal(amount),
            "category": Category.MATERIALS,
            "date": self._clock.today(),
            "status": status,
            "version": 0 if is_draft else 1,
            "submitted_at": None if is_draft else now,
            "updated_at": now,
        }
        return self._insert(Expense, defaults | columns)

    def create_photo(self, expense, **columns):
        """Attaches a photo at position 0, and stores its files."""
        photo_id = uuid4()
        defaults = {
            "id": photo_id,
            "org_id": expense.org_id,
            "expense_id": expense.id,
            "blob_path": f"{expense.org_id}/{photo_id}.jpg",
            "thumbnail_path": f"{expense.org_id}/{photo_id}.thumbnail.jpg",
            "width": 64,
            "height": 48,
            "content_hash": photo_id.hex,
            "position": 0,
            "updated_at": self._clock.now(),
        }
        photo = self._insert(ReceiptPhoto, defaults | columns)
        for path in (photo.blob_path, photo.thumbnail_path):
            self._client.portal.call(self._runtime.blob_store.write, path, make_jpeg())
        return photo

    def create_notification(self, recipient, **columns):
        defaults = {
            **self._get_owner_columns(recipient),
            "recipient_member_id": recipient.id,
            "type": NotificationType.LOW_BALANCE,
            "ref_id": recipient.id,
            "actor_member_id": recipient.id,
            "actor_name": recipient.name,
            "member_name": recipient.name,
            "amount": Decimal(450),
        }
        return self._insert(Notification, defaults | columns)

    def create_deletion_request(self, member, **columns):
        """Also deactivates the member, as a real request does."""
        self._db.update(Member, member.id, active=False)
        defaults = {
            **self._get_owner_columns(member),
            "account_id": member.account_id,
            "requested_at": self._clock.now(),
        }
        return self._insert(DeletionRequest, defaults | columns)

    def _get_owner_columns(self, member):
        return {"org_id": member.org_id, "member_id": member.id}

    def _insert(self, model, columns):
        defaults = {"id": uuid4()}
        if "created_at" in model.model_fields:
            defaults["created_at"] = self._clock.now()
        return self._db.add(model(**defaults | columns))

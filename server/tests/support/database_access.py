from contextlib import contextmanager

from sqlalchemy import create_engine, text
from sqlmodel import Session, select, update

from dev.databases import delete_all_rows
from rokad.core.database import SET_TENANT, build_engine_url
from rokad.members.models import Member
from rokad.notifications.models import Notification


class DatabaseAccess:
    """Synchronous access to the test database. It bypasses row policies, except `act_as`."""

    def __init__(self, database_url):
        self.engine = create_engine(build_engine_url(database_url))

    def add(self, record):
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            session.add(record)
        return record

    def get(self, model, primary_key):
        with Session(self.engine) as session:
            return session.get(model, primary_key)

    def find_all(self, model, **filters):
        with Session(self.engine) as session:
            return session.exec(select(model).filter_by(**filters)).all()

    def update(self, model, record_id, **values):
        with self.engine.begin() as connection:
            connection.execute(update(model).filter_by(id=record_id).values(**values))

    def execute(self, sql, **parameters):
        with self.engine.begin() as connection:
            result = connection.execute(text(sql), parameters)
            return result.all() if result.returns_rows else None

    def get_balance(self, member):
        return self.get(Member, member.id).balance

    def list_notifications(self, member, **filters):
        notifications = self.find_all(Notification, recipient_member_id=member.id, **filters)
        return sorted(notifications, key=lambda notification: notification.created_at)

    @contextmanager
    def act_as(self, member):
        """Yields a function that runs SQL under the member's row policies, then rolls back."""
        tenant = {
            "org_id": str(member.org_id),
            "member_id": str(member.id),
            "member_role": member.role,
        }
        with self.engine.connect() as connection:
            connection.execute(SET_TENANT, tenant)
            yield lambda sql, **parameters: connection.execute(text(sql), parameters)

    def delete_all_rows(self):
        delete_all_rows(self.engine)

from functools import partial

import pytest

from rokad.deletion.models import DeletionRequest
from rokad.members.models import Invite, Member
from tests.support.clients import get_error, run_concurrently


def update_member(admin, member, **fields):
    return admin.patch(f"/members/{member.id}", json=fields)


class TestUpdate:
    def test_omitted_fields_are_kept(self, factory, organization, admin):
        member = factory.create_invited_member(organization, phone="9876543210", threshold=100)

        response = update_member(admin, member, name="Vijay Rao").json()

        assert (response["name"], response["phone"], response["threshold"]) == (
            "Vijay Rao",
            "9876543210",
            "100.00",
        )

    @pytest.mark.parametrize(("threshold", "expected_threshold"), [(None, "500.00"), ("0", "0.00")])
    def test_blank_threshold_differs_from_zero(
        self, db, admin, employee, threshold, expected_threshold
    ):
        db.update(Member, employee.id, threshold=100)

        response = update_member(admin, employee, threshold=threshold)

        assert response.json()["effective_threshold"] == expected_threshold

    def test_raised_threshold_shows_the_badge_without_an_alert(self, db, factory, admin, employee):
        factory.create_cash(admin, employee, "690")

        response = update_member(admin, employee, threshold="700")

        assert (response.json()["is_low_balance"], db.list_notifications(employee)) == (True, [])

    def test_another_business_gets_404(self, foreign_admin, employee):
        assert get_error(update_member(foreign_admin, employee, name="X")) == (404, "not_found")

    def test_erased_member_is_read_only(self, db, clock, admin, employee):
        db.update(Member, employee.id, erased_at=clock.now(), email=None, active=False)

        assert get_error(update_member(admin, employee, active=True)) == (409, "member_erased")

    def test_member_edits_their_own_name_and_email_alerts(self, employee):
        employee.patch("/membership", json={"name": "Ramu", "email_alerts": False})

        [membership] = employee.get("/me").json()["memberships"]
        assert (membership["name"], membership["email_alerts"]) == ("Ramu", False)


class TestEmailChange:
    def test_old_account_loses_access(self, admin, employee):
        update_member(admin, employee, email="new@example.com")

        assert get_error(employee.get("/organization")) == (403, "not_a_member")

    def test_new_address_is_invited(self, db, admin, employee):
        update_member(admin, employee, email="new@example.com")

        assert [invite.email for invite in db.find_all(Invite)] == ["new@example.com"]

    def test_unchanged_address_keeps_access(self, admin, employee):
        update_member(admin, employee, email=employee.email.upper())

        assert employee.get("/organization").status_code == 200

    def test_colleagues_address_is_refused(self, admin, employee, colleague):
        assert get_error(update_member(admin, employee, email=colleague.email)) == (
            409,
            "email_taken",
        )

    def test_own_address_is_refused(self, admin):
        assert get_error(update_member(admin, admin, email="new@example.com")) == (
            409,
            "own_email_change",
        )


class TestDeactivation:
    def test_member_loses_access_at_once(self, admin, employee):
        update_member(admin, employee, active=False)

        assert get_error(employee.get("/dashboard/employee")) == (403, "member_inactive")

    def test_expired_plan_allows_it(self, clock, admin, employee):
        clock.advance(days=15)

        assert update_member(admin, employee, active=False).json()["active"] is False

    def test_reactivation_cancels_a_deletion_request(self, db, factory, admin, employee):
        factory.create_deletion_request(employee)

        update_member(admin, employee, active=True)

        assert db.find_all(DeletionRequest) == []
        assert employee.get("/dashboard/employee").status_code == 200

    def test_last_joined_admin_is_refused(self, factory, organization, admin):
        factory.create_invited_member(organization, role="admin")

        assert get_error(update_member(admin, admin, active=False)) == (409, "last_admin")

    @pytest.mark.parametrize("change", [{"active": False}, {"email": "new@example.com"}])
    def test_two_admins_cannot_remove_each_other(self, db, factory, organization, admin, change):
        partner = factory.create_admin(organization)

        run_concurrently(
            partial(update_member, admin, partner, active=False),
            partial(update_member, partner, admin, **change),
        )

        assert sum(member.user_id is not None for member in db.find_all(Member, active=True)) == 1


class TestDeletion:
    def test_member_without_records_is_deleted(self, db, admin, employee):
        admin.delete(f"/members/{employee.id}")

        assert db.get(Member, employee.id) is None

    @pytest.mark.parametrize("status", ["withdrawn", "draft_local"])
    def test_member_with_an_expense_is_kept(self, factory, admin, employee, status):
        factory.create_expense(employee, status=status)

        assert get_error(admin.delete(f"/members/{employee.id}")) == (409, "member_has_records")

    def test_admin_who_gave_cash_is_kept(self, factory, organization, admin, employee):
        partner = factory.create_admin(organization)
        factory.create_cash(partner, employee)

        assert get_error(admin.delete(f"/members/{partner.id}")) == (409, "member_has_records")

    def test_last_admin_is_kept(self, admin):
        assert get_error(admin.delete(f"/members/{admin.id}")) == (409, "last_admin")


class TestResendInvite:
    def test_address_gets_three_invites_a_day(self, factory, organization, admin):
        path = f"/members/{factory.create_invited_member(organization).id}/invite"

        assert [admin.post(path).status_code for _ in range(4)] == [204, 204, 204, 429]

    def test_limit_lapses_after_a_day(self, clock, factory, organization, admin):
        path = f"/members/{factory.create_invited_member(organization).id}/invite"
        for _ in range(3):
            admin.post(path)

        clock.advance(days=1)

        assert admin.post(path).status_code == 204

    def test_joined_member_is_refused(self, admin, employee):
        assert get_error(admin.post(f"/members/{employee.id}/invite")) == (
            409,
            "member_already_joined",
        )

    def test_deactivated_member_is_refused(self, factory, organization, admin):
        member = factory.create_invited_member(organization, active=False)

        assert get_error(admin.post(f"/members/{member.id}/invite")) == (409, "member_deactivated")

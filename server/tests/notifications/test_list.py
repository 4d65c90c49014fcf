from tests.support.clients import get_field_errors


def list_items(member, **params):
    return member.get("/notifications", params=params).json()["items"]


def test_notification_states_its_facts(factory, admin, employee):
    notification = factory.create_notification(
        employee, type="expense_rejected", actor_name=admin.name, category="food", reason="Blurred"
    )

    [item] = list_items(employee)

    assert item == {
        "id": str(notification.id),
        "type": "expense_rejected",
        "ref_id": str(notification.ref_id),
        "read": False,
        "actor_name": "Anil Sharma",
        "member_id": str(employee.id),
        "member_name": "Ramesh Kumar",
        "amount": "450.00",
        "category": "food",
        "reason": "Blurred",
        "created_at": item["created_at"],
    }


def test_pages_run_from_newest_to_oldest(factory, employee):
    ids = [str(factory.create_notification(employee).id) for _ in range(3)]

    first_page = employee.get("/notifications", params={"limit": 2}).json()
    second_page_items = list_items(employee, cursor=first_page["next_cursor"])

    assert [item["id"] for item in first_page["items"] + second_page_items] == ids[::-1]


def test_admin_does_not_see_an_employees_notifications(factory, admin, employee):
    factory.create_notification(employee)

    assert list_items(admin) == []


def test_marking_by_id_leaves_the_others_unread(factory, employee):
    marked = factory.create_notification(employee)
    factory.create_notification(employee)

    response = employee.post("/notifications/read", json={"ids": [str(marked.id)]})

    assert response.json() == {"unread_count": 1}
    assert [item["read"] for item in list_items(employee)] == [False, True]


def test_marking_without_ids_marks_all(factory, employee):
    factory.create_notification(employee)
    factory.create_notification(employee)

    assert employee.post("/notifications/read", json={}).json() == {"unread_count": 0}


def test_marking_an_empty_list_marks_none(factory, employee):
    factory.create_notification(employee)

    assert employee.post("/notifications/read", json={"ids": []}).json() == {"unread_count": 1}


def test_colleague_cannot_mark_a_notification(factory, employee, colleague):
    notification = factory.create_notification(employee)

    colleague.post("/notifications/read", json={"ids": [str(notification.id)]})

    assert [item["read"] for item in list_items(employee)] == [False]


def test_more_than_100_ids_are_refused(employee):
    response = employee.post("/notifications/read", json={"ids": [str(employee.id)] * 101})

    assert get_field_errors(response) == {"ids": "too_long"}

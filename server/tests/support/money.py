"""Requests for the money routes. Keyword arguments override fields of the body."""

from uuid import uuid4

from tests.support.images import make_jpeg

TODAY = "2026-06-15"
EXPENSE_FIELDS = ("amount", "category", "date", "note", "site_id", "version")


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def list_items(client, path, **params):
    """Follows `next_cursor` to the last page."""
    page = read_json(client.get(path, params=params))
    if page["next_cursor"] is None:
        return page["items"]
    return page["items"] + list_items(client, path, **params | {"cursor": page["next_cursor"]})


def list_ids(client, path, **params):
    return [item["id"] for item in list_items(client, path, **params)]


def list_alert_types(db, member):
    return sorted(notification.type for notification in db.list_notifications(member))


def post_draft(employee, **fields):
    body = {"id": str(uuid4()), "amount": "1200", "category": "materials", "date": TODAY}
    return employee.post("/expenses", json=body | fields)


def post_photo(employee, expense_id, content=None, **form):
    file = ("bill.jpg", make_jpeg() if content is None else content, "image/jpeg")
    return employee.post(f"/expenses/{expense_id}/photos", files={"file": file}, data=form)


def upload_photo(employee, expense_id, content=None):
    return read_json(post_photo(employee, expense_id, content))["id"]


def prepare_draft(employee, photo=None, **fields):
    """Returns the ids of a new draft and of its uploaded photo."""
    expense_id = read_json(post_draft(employee, **fields))["id"]
    return expense_id, upload_photo(employee, expense_id, photo)


def post_submission(employee, expense_id, *photo_ids):
    return employee.post(f"/expenses/{expense_id}/submit", json={"photo_ids": photo_ids})


def submit_expense(employee, photo=None, **fields):
    return read_json(post_submission(employee, *prepare_draft(employee, photo, **fields)))


def put_expense(employee, expense, **fields):
    body = {name: expense[name] for name in EXPENSE_FIELDS}
    body["photo_ids"] = [photo["id"] for photo in expense["photos"]]
    return employee.put(f"/expenses/{expense['id']}", json=body | fields)


def post_action(member, expense, action, **fields):
    """`action` is approve, reject, reopen or withdraw."""
    body = {"version": expense["version"]}
    if action == "reject":
        body["reason"] = "Bill is not readable"
    return member.post(f"/expenses/{expense['id']}/{action}", json=body | fields)


def apply_action(member, expense, action, **fields):
    return read_json(post_action(member, expense, action, **fields))


def post_approvals(admin, *expenses):
    items = [{"id": expense["id"], "version": expense["version"]} for expense in expenses]
    return admin.post("/expense-approvals", json={"items": items})


def post_assignment(admin, employee, path="/cash-assignments", **fields):
    body = {"id": str(uuid4()), "member_id": str(employee.id), "amount": "3000", "date": TODAY}
    return admin.post(path, json=body | fields)


def post_return(admin, employee, **fields):
    return post_assignment(admin, employee, "/cash-returns", **fields)


def post_correction(admin, cash, amount, **fields):
    body = {
        "id": str(uuid4()),
        "amount": amount,
        "expected_amount": cash["amount"],
        "reason": "Typing mistake",
    }
    return admin.post(f"/cash-assignments/{cash['id']}/correct", json=body | fields)


def post_confirmation(employee, cash):
    body = {"expected_amount": cash["amount"]}
    return employee.post(f"/cash-assignments/{cash['id']}/confirm", json=body)


def post_cash_request(employee, **fields):
    return employee.post("/cash-requests", json={"id": str(uuid4()), "amount": "2000"} | fields)

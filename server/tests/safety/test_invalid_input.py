"""No input causes a server error, or a response that the OpenAPI file does not describe."""

import base64
import json
import os
from dataclasses import replace
from random import Random
from uuid import uuid4

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.routes import OPENAPI, OPERATIONS, build_samples, send_sample

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# Values that Schemathesis does not generate, or only rarely.
EXTREME_TEXTS = ["", "a\x00b", "9" * 5000, "1e999999", "-1", "NaN", "0001-01-01", "9999-12-31"]
EXTREME_VALUES = [*EXTREME_TEXTS, "a\ud800b", 2**31, 10**400, float("nan"), ["\ud800"], None]
EXTREME_CURSOR_VALUES = [
    "a\x00b",
    "a\ud800b",
    2**63,
    "NaN",
    "1e999999",
    "0e-999999",
    "0e9999999999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
RAW_BODIES = [
    b"[" * 30_000,
    b'{"version": ' + b"9" * 5000 + b"}",
    b'{"\\ud800": 1}',
    b"\xff\xfe\x00",
]
TIMESTAMP = "2026-06-15T06:30:00Z"
CURSORS = [
    ["2026-06-15", TIMESTAMP, str(uuid4())],
    [TIMESTAMP, str(uuid4())],
    [0, "100.00", "Ramesh", str(uuid4())],
    [False, "green park", str(uuid4())],
    [1],
]


def list_query_names(operation_id):
    parameters = OPERATIONS[operation_id].schema.get("parameters", ())
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def has_input(operation_id):
    return bool({"parameters", "requestBody"} & set(OPERATIONS[operation_id].schema))


def encode_cursor(values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


@pytest.fixture
def operation(operation_id):
    return SCHEMA.find_operation_by_id(operation_id)


@pytest.fixture
def caller(records, operation_id):
    """A member whom the route admits."""
    refusals = OPERATIONS[operation_id].schema["responses"].get("403", {}).get("description", "")
    return records.employee if "employee_required" in refusals else records.admin


@pytest.fixture
def sample(records, operation_id):
    return build_samples(records)[operation_id]


@pytest.fixture
def list_statuses(caller, operation, operation_id, sample):
    """Sends samples, checks each response against the schema, and returns the distinct statuses."""
    case = operation.Case(
        path_parameters={item.name: str(sample.path_id) for item in operation.path_parameters}
    )

    def send_and_validate(variants):
        responses = [send_sample(caller, operation_id, variant) for variant in variants]
        for response in responses:
            case.validate_response(response, checks=CHECKS)
        return {response.status_code for response in responses}

    return send_and_validate


@pytest.mark.parametrize("operation_id", list(filter(has_input, OPERATIONS)))
def test_generated_request_gets_a_declared_response(records, caller, operation, operation_id):
    cases = st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=HealthCheck
    )
    @given(cases, st.integers().map(Random))
    def send_and_validate(case, random):
        # Valid values for most fields let the others reach the records.
        sample = build_samples(records)[operation_id]
        if sample.path_id and random.random() < 0.8:
            case.path_parameters = dict.fromkeys(case.path_parameters, str(sample.path_id))
        for generated, valid in ((case.body, sample.body), (case.query, sample.params)):
            if valid and isinstance(generated, dict):
                kept = {name: value for name, value in valid.items() if random.random() < 0.6}
                generated.update(json.loads(json.dumps(kept, default=str)))
        options = case.as_transport_kwargs(base_url=str(caller.client.base_url))
        request = requests.Request(**options).prepare()
        headers = {"Content-Type": request.headers.get("Content-Type", "")}

        response = caller.request(request.method, request.url, headers, content=request.body)

        case.validate_response(response, checks=CHECKS)

    send_and_validate()


@pytest.mark.parametrize(
    "operation_id", [name for name in OPERATIONS if "requestBody" in OPERATIONS[name].schema]
)
class TestBody:
    def test_extreme_field_gets_a_declared_response(self, sample, list_statuses):
        body = sample.body or {}
        variants = [{name: value} for name in (*body, "\ud800") for value in EXTREME_VALUES]

        statuses = list_statuses(replace(sample, body=body | variant) for variant in variants)

        assert 422 in statuses

    def test_unparsable_body_is_refused(self, sample, list_statuses):
        statuses = list_statuses(replace(sample, body=content) for content in RAW_BODIES)

        assert statuses <= {400, 422}


@pytest.mark.parametrize("operation_id", list(filter(list_query_names, OPERATIONS)))
def test_extreme_query_gets_a_declared_response(operation_id, sample, list_statuses):
    variants = [{name: text} for name in list_query_names(operation_id) for text in EXTREME_TEXTS]

    statuses = list_statuses(replace(sample, params=sample.params | item) for item in variants)

    assert 422 in statuses


@pytest.mark.parametrize(
    "operation_id", [name for name in OPERATIONS if "cursor" in list_query_names(name)]
)
def test_forged_cursor_gives_a_page_or_a_field_error(sample, list_statuses):
    def set_cursor(values):
        return replace(sample, params=sample.params | {"cursor": encode_cursor(values)})

    valid = next(values for values in CURSORS if list_statuses([set_cursor(values)]) == {200})

    statuses = list_statuses(
        set_cursor([*valid[:index], value, *valid[index + 1 :]])
        for index in range(len(valid))
        for value in EXTREME_CURSOR_VALUES
    )

    assert statuses <= {200, 422}


@pytest.mark.parametrize("step", ["code", "verify", "request"])
@pytest.mark.parametrize("value", [b"a%00b", b"%ed%a0%80", b"\xff", b"9" * 5000])
def test_deletion_page_refuses_an_extreme_field(client, step, value):
    names = (b"email", b"code", b"page_token", b"business_name")
    content = b"&".join(name + b"=" + value for name in names)
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    response = client.post(f"/delete-account/{step}", content=content, headers=headers)

    assert response.is_client_error

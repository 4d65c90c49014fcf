import pytest
from sqlalchemy import text
from starlette.testclient import TestClient

from dev.databases import replace_database_name
from rokad.app import create_app
from rokad.core.database import open_tenant_session, run_after_commit
from tests.support.clients import get_error
from tests.support.runtime import create_test_runtime


@pytest.fixture
def open_session(runtime, employee):
    return lambda: open_tenant_session(
        runtime.database, employee.org_id, employee.id, employee.role
    )


def test_policies_still_apply_after_a_commit(run_async, open_session, colleague):
    async def count_members_after_commit():
        async with open_session() as session:
            await session.scalar(text("SELECT 1"))
            await session.commit()
            return await session.scalar(text("SELECT count(*) FROM member"))

    assert run_async(count_members_after_commit) == 1


def test_rollback_discards_after_commit_callbacks(runtime, run_async, open_session):
    async def fail_after_scheduling():
        async with open_session() as session:
            run_after_commit(session, lambda: runtime.job_queue.enqueue("job"))
            raise LookupError

    with pytest.raises(LookupError):
        run_async(fail_after_scheduling)

    assert runtime.job_queue.enqueued == []


class TestUnavailableDatabase:
    @pytest.fixture
    def offline_client(self, database_url, tmp_path):
        missing_database_url = replace_database_name(database_url, "rokad_test_missing")
        return TestClient(create_app(create_test_runtime(missing_database_url, tmp_path)))

    def test_process_is_healthy(self, offline_client):
        assert offline_client.get("/health").status_code == 200

    def test_process_is_not_ready(self, offline_client):
        assert get_error(offline_client.get("/ready")) == (503, "service_unavailable")

    def test_valid_session_gets_503_and_not_401(self, offline_client, employee):
        response = offline_client.get("/me", headers=employee.headers)

        assert get_error(response) == (503, "service_unavailable")

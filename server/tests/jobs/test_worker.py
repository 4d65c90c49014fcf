"""The production worker process, with real Redis and SMTP servers."""

import datetime as dt
import os
import sys
from dataclasses import replace

import pytest
from arq import Retry

from rokad.gateways.job_queue import ArqJobQueue, JobName
from rokad.jobs.registry import JOB_FUNCTIONS
from rokad.jobs.schedule import CRON_JOBS, create_cron_job
from tests.support.services import (
    build_production_environment,
    find_free_port,
    run_process,
    run_redis,
    run_smtp,
    wait_until,
)


@pytest.fixture
def clock(runtime):
    """The worker reads the system's clock."""
    runtime.clock.set_time(dt.datetime.now(dt.UTC) - dt.timedelta(minutes=1))
    return runtime.clock


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def inbox(smtp_port):
    with run_smtp(smtp_port) as inbox:
        yield inbox


@pytest.fixture
def worker_log(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
def run_worker(database_url, tmp_path, worker_log, redis_port, smtp_port):
    environment = build_production_environment(database_url, tmp_path, redis_port, smtp_port)
    command = [sys.executable, "-m", "arq", "rokad.worker.WorkerSettings"]
    with worker_log.open("w") as log_file:
        yield lambda: run_process(
            command, env=os.environ | environment, cwd=tmp_path, stderr=log_file
        )


@pytest.fixture
def invite_member(client, runtime, run_async, redis_port, clock, factory, organization, admin):
    """Invites through an API that enqueues on the test's Redis port."""

    def create_and_invite():
        member = factory.create_invited_member(organization)
        admin.post(f"/members/{member.id}/invite").raise_for_status()
        return member

    job_queue = ArqJobQueue(f"redis://127.0.0.1:{redis_port}")
    client.app.state.runtime = replace(runtime, job_queue=job_queue)
    yield create_and_invite
    client.app.state.runtime = runtime
    run_async(job_queue.close)


def test_digest_arrives_with_a_text_and_an_html_part(
    clock, factory, organization, inbox, redis_port, run_worker
):
    employee = factory.create_employee(organization, language="hi")
    factory.create_notification(employee)

    with run_redis(redis_port), run_worker():
        message = wait_until(lambda: inbox.find_message(employee.email))

    assert "1 नई सूचना" in message.get_body(["plain"]).get_content()
    assert "<h1" in message.get_body(["html"]).get_content()


def test_invite_made_without_redis_is_sent_once_redis_is_back(
    invite_member, inbox, redis_port, run_worker
):
    member = invite_member()

    with run_redis(redis_port), run_worker():
        message = wait_until(lambda: inbox.find_message(member.email))

    assert message["Subject"] == "Anil Sharma added you to Sharma Electricals on Rokad"


def test_worker_survives_a_redis_outage(invite_member, inbox, redis_port, run_worker, worker_log):
    first_member = invite_member()
    with run_worker() as worker:
        with run_redis(redis_port):
            wait_until(lambda: inbox.find_message(first_member.email))
        log_offset = len(worker_log.read_text())

        wait_until(lambda: "attempt 2 failed" in worker_log.read_text()[log_offset:])
        with run_redis(redis_port):
            second_member = invite_member()
            wait_until(lambda: inbox.find_message(second_member.email))

            assert worker.poll() is None


def test_every_job_is_scheduled():
    assert {job.name for job in CRON_JOBS} == set(JobName) == set(JOB_FUNCTIONS)


def test_failed_job_is_retried_with_backoff(runtime, run_async, monkeypatch):
    async def fail_job(runtime):
        raise ConnectionError

    monkeypatch.setitem(JOB_FUNCTIONS, JobName.SEND_INVITES, fail_job)
    job = create_cron_job(JobName.SEND_INVITES)

    with pytest.raises(Retry) as retry:
        run_async(job.coroutine, {"runtime": runtime, "job_try": 3})

    assert retry.value.defer_score == 20_000

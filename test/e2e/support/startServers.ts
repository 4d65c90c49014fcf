import {expect} from '@playwright/test';
import {execFileSync, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, mkdtempSync, openSync, readFileSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const API_LOG_PATH = path.join(ROOT_DIRECTORY, 'out/e2e-api.log');
const START_TIMEOUT_MS = 180_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

/** The PGHOST, PGPORT and PGUSER variables select the PostgreSQL server. */
function startApi() {
  const databaseName = `rokad_e2e_${randomBytes(4).toString('hex')}`;
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rokad-e2e-'));
  mkdirSync(path.dirname(API_LOG_PATH), {recursive: true});
  const logDescriptor = openSync(API_LOG_PATH, 'w');
  const child = spawn('poetry', ['run', 'python', '-u', '-m', 'dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: {
      ...process.env,
      DATABASE_URL: `postgresql:///${databaseName}`,
      TMPDIR: temporaryDirectory,
    },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const exit = once(child, 'exit');

  async function waitUntilReady() {
    const readyUrl = `http://127.0.0.1:${process.env.API_PORT}/ready`;
    await expect
      .poll(
        () =>
          child.exitCode !== null ||
          fetch(readyUrl).then(
            ({ok}) => ok,
            () => false,
          ),
        {
          timeout: START_TIMEOUT_MS,
          message: `Waiting for ${readyUrl}; see ${API_LOG_PATH}`,
        },
      )
      .toBe(true);
    if (child.exitCode !== null) {
      throw new Error(`The API exited:\n${readFileSync(API_LOG_PATH, 'utf8')}`);
    }
  }

  async function stop() {
    child.kill();
    await exit;
    execFileSync('dropdb', ['--force', '--if-exists', databaseName]);
    rmSync(temporaryDirectory, {recursive: true});
  }

  return {waitUntilReady, stop};
}

async function startPreview() {
  const vite = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mjs'),
    logLevel: 'error',
  } as const;
  await vite.build(config);
  return vite.preview(config);
}

/** Starts the API on a temporary database, and the built preview. Returns the teardown. */
export default async function startServers() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  process.env.API_PORT ??= await findFreePort();
  process.env.PREVIEW_PORT ??= await findFreePort();
  process.env.PREVIEW_URL = `http://127.0.0.1:${process.env.PREVIEW_PORT}`;

  const api = startApi();
  try {
    const preview = await startPreview();
    await api.waitUntilReady();
    return async () => {
      await Promise.all([preview.close(), api.stop()]);
    };
  } catch (error) {
    await api.stop();
    throw error;
  }
}

import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const {
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;

const packageCheck = spawnSync(
  'poetry',
  ['run', 'python', '-c', 'import uvicorn'],
  {cwd: 'server'},
);
if (packageCheck.status !== 0) {
  process.stderr.write(
    packageCheck.error
      ? 'Poetry is not on PATH. Install it, then run: poetry -C server install\n'
      : "The server's packages are missing. Run: poetry -C server install\n",
  );
  process.exit(1);
}

const demoAccounts = JSON.parse(readFileSync('dev/demoAccounts.json', 'utf8'));
process.stdout.write(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      http://127.0.0.1:${API_PORT}
  Metro    http://127.0.0.1:${METRO_PORT}

  Demo logins (one tap in the preview; sign-in codes are printed below):
${demoAccounts.map(({email, description}) => `  ${email.padEnd(20)}${description}`).join('\n')}

`);

const {result} = concurrently(
  [
    {name: 'api', command: 'poetry run python -u -m dev', cwd: 'server'},
    {
      name: 'metro',
      command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    },
    {name: 'preview', command: 'vite --config dev/vite.config.mjs'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: ['auto']},
);
// concurrently has already printed the exit code of each command.
result.catch(() => {
  process.exitCode = 1;
});

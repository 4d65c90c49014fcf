import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const generatedPaths = ['server/openapi.json', 'src/api/generated.ts'];
const readFiles = () => generatedPaths.map(path => readFileSync(path, 'utf8'));

const previousContents = readFiles();
execSync('npm run --silent generate', {stdio: 'inherit'});
const currentContents = readFiles();

const stalePaths = generatedPaths.filter(
  (_path, index) => previousContents[index] !== currentContents[index],
);
if (stalePaths.length > 0) {
  process.stderr.write(
    `Regenerated stale files: ${stalePaths.join(', ')}. Commit them.\n`,
  );
  process.exitCode = 1;
}

import {execSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

const files = ['server/openapi.json', 'src/api/generated.ts'].map(path => ({
  path,
  content: readFileSync(path, 'utf8'),
}));

try {
  execSync('npm run --silent generate', {stdio: 'inherit'});
  for (const {path, content} of files) {
    if (readFileSync(path, 'utf8') !== content) {
      process.stderr.write(`${path} is out of date. Run: npm run generate\n`);
      process.exitCode = 1;
    }
  }
} finally {
  files.forEach(({path, content}) => writeFileSync(path, content));
}

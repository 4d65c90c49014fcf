import {execFileSync} from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

const READ_WORKBOOK_SCRIPT = `
import json, sys, openpyxl
workbook = openpyxl.load_workbook(open(sys.argv[1], "rb"), data_only=True)
print(json.dumps({sheet.title: list(sheet.values) for sheet in workbook}, default=str))
`;

const LIST_ARCHIVE_SCRIPT = `
import json, sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
assert archive.testzip() is None, "An entry fails its CRC check"
print(json.dumps(archive.namelist()))
`;

type Cell = string | number | null;

function runPython(script: string, filePath: string) {
  const output = execFileSync(
    'poetry',
    ['run', 'python', '-c', script, filePath],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

/** Returns each sheet's rows by sheet name. A date is "YYYY-MM-DD 00:00:00". */
export function readWorkbook(filePath: string): Record<string, Cell[][]> {
  return runPython(READ_WORKBOOK_SCRIPT, filePath);
}

/** Keys the non-empty rows by the titles in the first one. The last is the total. */
export function parseTable([header, ...rows]: Cell[][]): Record<
  string,
  Cell
>[] {
  return rows
    .filter(row => row.some(cell => cell !== null))
    .map(row =>
      Object.fromEntries(header.map((title, index) => [title, row[index]])),
    );
}

export function listArchive(filePath: string): string[] {
  return runPython(LIST_ARCHIVE_SCRIPT, filePath);
}

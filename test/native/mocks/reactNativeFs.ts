/** An in-memory react-native-fs with the stricter platform's behaviour: iOS never overwrites on copy or move. */
export const CachesDirectoryPath = '/app/caches';
export const DocumentDirectoryPath = '/app/documents';

export const storedFiles = new Map<
  string,
  {content: string; size: number; mtime: Date}
>();
let writeCount = 0;

export function storeFile(
  path: string,
  content: string,
  size = content.length,
) {
  storedFiles.set(path, {content, size, mtime: new Date(++writeCount * 1000)});
}

function listPaths(path: string) {
  return [...storedFiles.keys()].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

export const exists = async (path: string) => listPaths(path).length > 0;
export const mkdir = async () => undefined;
export const readDir = jest.fn(async (directory: string) =>
  listPaths(directory).map(path => ({path, ...storedFiles.get(path)})),
);
export const writeFile = jest.fn(async (path: string, content: string) =>
  storeFile(path, content),
);

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  listPaths(path).forEach(match => storedFiles.delete(match));
}

export async function copyFile(source: string, destination: string) {
  const file = storedFiles.get(source);
  if (!file || storedFiles.has(destination)) {
    throw new Error(`Cannot copy ${source} to ${destination}`);
  }
  storeFile(destination, file.content, file.size);
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  storedFiles.delete(source);
}

interface DownloadOptions {
  toFile: string;
  resumable(): void;
}

/** Stands for the server and the network. Resolves to the HTTP status. */
export const transferFile = jest.fn<Promise<number>, [DownloadOptions]>();

export const downloadFile = (options: DownloadOptions) => ({
  promise: transferFile(options).then(statusCode => ({statusCode})),
});

export function resetFileSystem() {
  storedFiles.clear();
  transferFile.mockReset().mockImplementation(async ({toFile}) => {
    storeFile(toFile, 'downloaded');
    return 200;
  });
}

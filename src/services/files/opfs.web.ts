/** The browser's origin private file system, by path. */
async function locate(path: string, create: boolean) {
  const names = path.split('/');
  const name = names.pop() ?? '';
  let folder = await navigator.storage.getDirectory();
  for (const part of names) folder = await folder.getDirectoryHandle(part, { create });
  return { folder, name };
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export const readFile = (path: string): Promise<File | null> =>
  locate(path, false)
    .then(async ({ folder, name }) => (await folder.getFileHandle(name)).getFile())
    .catch(nullIfMissing);

export async function existingFile(path: string) {
  const file = await readFile(path);
  if (!file) throw new Error('A file has disappeared.');
  return file;
}

export async function openForWriting(path: string) {
  const { folder, name } = await locate(path, true);
  return (await folder.getFileHandle(name, { create: true })).createWritable();
}

export async function writeFile(path: string, content: ReadableStream, signal?: AbortSignal) {
  await content.pipeTo(await openForWriting(path), { signal });
}

/** Browsers have `move`, though TypeScript's library lacks it. */
type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

export async function moveFile(fromPath: string, toPath: string) {
  const [from, to] = await Promise.all([locate(fromPath, false), locate(toPath, true)]);
  await ((await from.folder.getFileHandle(from.name)) as Movable).move(to.folder, to.name);
}

export async function removeEntry(path: string) {
  await locate(path, false)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(nullIfMissing);
}

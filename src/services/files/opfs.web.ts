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

export async function writeFile(path: string, content: ReadableStream, signal?: AbortSignal) {
  const { folder, name } = await locate(path, true);
  const handle = await folder.getFileHandle(name, { create: true });
  await content.pipeTo(await handle.createWritable(), { signal });
}

export async function removeEntry(path: string) {
  await locate(path, false)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(nullIfMissing);
}

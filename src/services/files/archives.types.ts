/** Exports and restores work in this folder of the cache, each in a new folder of its own. */
export const WORK_ROOT = 'exports';

export type WorkFile = {
  append(content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
};

/** Files that are written and read in pieces, so that none lies whole in memory. Paths are relative to `WORK_ROOT`. */
export type WorkFiles = {
  create(path: string): Promise<WorkFile>;
  read(path: string): AsyncIterable<Uint8Array<ArrayBuffer>>;
  readText(path: string): Promise<string>;
  /** Moves it into the document directory. */
  keep(path: string, documentPath: string): Promise<void>;
  share(path: string, type: { mimeType: string; UTI: string }): Promise<void>;
};

/** `name` is the entry's name in the archive, and `path` the file's place on the device. */
export type ArchiveFile = { name: string; path: string; sizeBytes: number };

export type Progress = { signal: AbortSignal; onProgress(fraction: number): void };

export type PackRequest = Progress & {
  /** The work folder that holds the texts, and nothing else. It is used up. */
  stage: string;
  texts: string[];
  /** Files in the document directory. */
  files: ArchiveFile[];
  /** The work file to make. */
  target: string;
};

export type ArchiveEntry = { name: string; sizeBytes: number; isEncrypted: boolean };

export type OpenArchive = {
  /** Null if the file has no table of contents. */
  entries: ArchiveEntry[] | null;
  /** The file's first two bytes. */
  signature: string;
  /** Makes work files of the entries. Resolves to the names of those that are damaged. */
  unpack(files: ArchiveFile[], signal: AbortSignal): Promise<string[]>;
};

export type PickedArchive = {
  /** What opening it takes of the free space. */
  copyBytes: number;
  open(workFolder: string): Promise<OpenArchive>;
};

export type Archives = {
  /** How many times the media's size must be free while an archive is made. */
  mediaCopies: number;
  pack(request: PackRequest): Promise<void>;
  /** Null if the user chose nothing. */
  pick(): Promise<PickedArchive | null>;
  /** One work folder, or all of them. */
  remove(folder?: string): Promise<void>;
};

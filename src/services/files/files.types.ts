/** Paths are relative to the app's private document directory. */
export type MediaFiles = {
  /** Moves a captured file out of the cache. Resolves to its size in bytes. */
  adopt(capturedUri: string, path: string): Promise<number>;
  dropCaptured(capturedUri: string): Promise<void>;
  dropAllCaptured(): Promise<void>;
  /** A file that is already gone counts as removed. */
  remove(path: string): Promise<void>;
  /** Both are null for a missing file. */
  sizeOf(path: string): Promise<number | null>;
  open(path: string): Promise<{ uri: string; close(): void } | null>;
  /** Null where the system does not say. */
  freeBytes(): Promise<number | null>;
};

export type ArchiveFile = { name: string; path: string; sizeBytes: number };

export type ArchiveRequest = {
  /** New for every export, so that two never mix. */
  folder: string;
  name: string;
  signal: AbortSignal;
  onProgress(share: number): void;
};

export type ArchiveWriter = {
  /** Adds to the end of a text file, which so never lies whole in JavaScript's memory. */
  append(name: string, text: string): void;
  finish(files: ArchiveFile[]): Promise<void>;
};

export type Archives = {
  /** How many times the content's size must be free while an archive is made. */
  spaceFactor: number;
  begin(request: ArchiveRequest): ArchiveWriter;
  share(folder: string, name: string): Promise<void>;
  /** One export's folder, or all of them. */
  remove(folder?: string): Promise<void>;
};

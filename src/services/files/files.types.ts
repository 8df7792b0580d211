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

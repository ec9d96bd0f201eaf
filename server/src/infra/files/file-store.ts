import type { Readable } from 'node:stream';

/** Where photos and proofs are kept, under keys such as `photos/{reviewId}/{uuid}.jpg`. */
export interface FileStore {
  /** For messages to the operator. */
  name: string;
  /** Tells the store from a copy of it, even from a folder that was copied back to the same path. */
  location(): Promise<string>;
  /** Stores bytes, or a file on this disk. Readers see the whole of it or none. */
  put(key: string, source: Buffer | { path: string }): Promise<void>;
  get(key: string): Promise<Readable | null>;
  /** Every key below a folder such as `photos`, in no order. */
  list(folder: string): AsyncIterable<string>;
  /** A key that is not there counts as removed. */
  remove(key: string): Promise<void>;
}

import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export interface PhotoStorage {
  /** Resolves once the data is on disk; reference `objectKey` in the database only after that. */
  save(objectKey: string, data: Buffer): Promise<void>;
  /** Returns the absolute path of the object's file. */
  getPath(objectKey: string): string;
  /** Succeeds when the object does not exist. */
  remove(objectKey: string): Promise<void>;
}

// One file name with no separator and no leading dot, so a key cannot leave the directory.
const OBJECT_KEY = /^\w[\w.-]*$/;

export function createPhotoStorage(directory: string): PhotoStorage {
  function getPath(objectKey: string): string {
    if (!OBJECT_KEY.test(objectKey)) {
      throw new Error(`objectKey must be a file name, received ${JSON.stringify(objectKey)}`);
    }
    return path.resolve(directory, objectKey);
  }

  return {
    getPath,
    async save(objectKey, data) {
      await mkdir(directory, { recursive: true });
      await writeFile(getPath(objectKey), data, { flush: true });
    },
    async remove(objectKey) {
      await rm(getPath(objectKey), { force: true });
    },
  };
}

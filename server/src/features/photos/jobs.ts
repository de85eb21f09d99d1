import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Job } from "../../jobs/job.ts";
import type { Services } from "../../services.ts";
import { deleteOrphanRows } from "./queries.ts";

// A device can go offline between an upload and the save of the draft that refers to it.
const ORPHAN_GRACE_MS = 7 * DAY_MS;
const BATCH_SIZE = 200;

/** Removes the files before the commit, so that a crash leaves no file without a row. */
function removeOrphanBatch({ database, clock, photoStorage }: Services): Promise<number> {
  const uploadedBefore = addMilliseconds(clock.getNow(), -ORPHAN_GRACE_MS);
  return database.runTransaction(async (transaction) => {
    const objectKeys = await deleteOrphanRows(transaction, uploadedBefore, BATCH_SIZE);
    await Promise.all(objectKeys.map((objectKey) => photoStorage.remove(objectKey)));
    return objectKeys.length;
  });
}

export const removeOrphanPhotos: Job = {
  name: "removeOrphanPhotos",
  schedule: "37 * * * *",
  async run(services) {
    let removedCount: number;
    do {
      removedCount = await removeOrphanBatch(services);
    } while (removedCount === BATCH_SIZE);
  },
};

export const photoJobs: Job[] = [removeOrphanPhotos];

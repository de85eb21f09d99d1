import { addMilliseconds, DAY_MS } from "../../clock.ts";
import type { Job } from "../../jobs/job.ts";
import { releaseReservations } from "./queries.ts";

const RESERVATION_LIFETIME_MS = DAY_MS;

export const releaseUnseenReservations: Job = {
  name: "releaseUnseenReservations",
  schedule: "*/10 * * * *",
  async run({ database, clock }) {
    const cutoff = addMilliseconds(clock.getNow(), -RESERVATION_LIFETIME_MS);
    let batchSize: number;
    do {
      batchSize = await database.runTransaction((transaction) =>
        releaseReservations(transaction, cutoff),
      );
    } while (batchSize > 0);
  },
};

export const reachJobs = [releaseUnseenReservations];

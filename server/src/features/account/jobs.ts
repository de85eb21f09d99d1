import type { Job } from "../../jobs/job.ts";
import { purgeExpiredAccount } from "./deletion.ts";

export const purgeDeletedAccounts: Job = {
  name: "purgeDeletedAccounts",
  schedule: "22 * * * *",
  async run({ database, clock }) {
    let wasAccountPurged: boolean;
    do {
      wasAccountPurged = await database.runTransaction((transaction) =>
        purgeExpiredAccount(transaction, clock.getNow()),
      );
    } while (wasAccountPurged);
  },
};

export const accountJobs: Job[] = [purgeDeletedAccounts];

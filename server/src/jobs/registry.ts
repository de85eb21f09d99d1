import { accountJobs } from "../features/account/jobs.ts";
import { checkJobs } from "../features/checks/jobs.ts";
import { photoJobs } from "../features/photos/jobs.ts";
import { reachJobs } from "../features/reach/jobs.ts";
import { translationJobs } from "../features/translations/jobs.ts";
import type { Job } from "./job.ts";
import { maintenanceJobs } from "./maintenance.ts";

export const jobs: Job<unknown>[] = [
  ...accountJobs,
  ...checkJobs,
  ...photoJobs,
  ...reachJobs,
  ...translationJobs,
  ...maintenanceJobs,
];

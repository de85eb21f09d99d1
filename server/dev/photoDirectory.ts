import { fileURLToPath } from "node:url";

export const DEV_PHOTO_DIRECTORY = fileURLToPath(new URL("photos", import.meta.url));

import { startStaticServer } from "../../server/dev/staticServer.ts";
import { exportPreview, PREVIEW_DIRECTORY } from "./preview.ts";

/** Returns the teardown function. Workers inherit PREVIEW_URL. */
export default async function setUpSuite(): Promise<() => Promise<void>> {
  exportPreview();
  const preview = await startStaticServer(PREVIEW_DIRECTORY);
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}

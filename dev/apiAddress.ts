export const DEV_API_PORT = 3000;

/** The dev server runs on the machine that served the bundle. */
export function getDevApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${DEV_API_PORT}`;
}

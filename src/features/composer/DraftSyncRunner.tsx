export function DraftSyncRunner(): null {
  return null;
}

export function WriteQueueRunner(): null {
  return null;
}

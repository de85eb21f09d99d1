import { defineCollection, type FakeState } from "./state";

export const getBlocks = defineCollection<{
  blockerId: string;
  blockedId: string;
  createdAt: string;
}>("blocks");

/** Either user blocks the other. */
export function isBlocked(state: FakeState, viewerId: string | undefined, userId: string): boolean {
  return getBlocks(state).some(
    ({ blockerId, blockedId }) =>
      (blockerId === viewerId && blockedId === userId) ||
      (blockerId === userId && blockedId === viewerId),
  );
}

import { defineFakeRoute, type FakeRoute } from "./route";
import { defineCollection, type FakeState } from "./state";

/** `targetId` is a writer's id, or the id of a discussion's article. */
export const getFollows = defineCollection<{ followerId: string; targetId: string }>("follows");

export function isFollowing(
  state: FakeState,
  followerId: string | undefined,
  targetId: string,
): boolean {
  return getFollows(state).some(
    (follow) => follow.followerId === followerId && follow.targetId === targetId,
  );
}

export function addFollow(state: FakeState, followerId: string, targetId: string): void {
  if (!isFollowing(state, followerId, targetId)) {
    getFollows(state).push({ followerId, targetId });
  }
}

export function removeFollow(state: FakeState, followerId: string, targetId: string): void {
  state.follows = getFollows(state).filter(
    (follow) => follow.followerId !== followerId || follow.targetId !== targetId,
  );
}

export const followRoutes: FakeRoute[] = [
  defineFakeRoute("put", "/follows/{targetType}/{targetId}", ({ params, state, requireViewer }) =>
    addFollow(state, requireViewer().id, params.targetId),
  ),

  defineFakeRoute(
    "delete",
    "/follows/{targetType}/{targetId}",
    ({ params, state, requireViewer }) => removeFollow(state, requireViewer().id, params.targetId),
  ),
];

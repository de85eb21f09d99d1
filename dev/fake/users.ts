import type { Schemas } from "@/api/types";

import { defineCollection, type FakeState } from "./state";

type User = Schemas["Me"];

export function createUser(fields: Pick<User, "id" | "email"> & Partial<User>): User {
  return {
    displayName: null,
    bio: "",
    uiLanguage: "en",
    topics: [],
    translationsOn: false,
    role: "member",
    suspensionRuleId: null,
    restorableUntil: null,
    createdAt: "2026-03-01T09:00:00.000Z",
    ...fields,
  };
}

const topics: User["topics"] = ["science", "psychology", "health", "nature"];

export const SAMPLE_USERS = {
  member: createUser({
    id: "00000000-0000-4000-8000-000000000001",
    email: "dana@example.com",
    displayName: "Dana Amir",
    topics,
  }),
  otherMember: createUser({
    id: "00000000-0000-4000-8000-000000000002",
    email: "noam@example.com",
    displayName: "Noam Levi",
    topics,
  }),
  writer: createUser({
    id: "00000000-0000-4000-8000-000000000003",
    email: "maya@example.com",
    displayName: "Maya Stern",
    bio: "Writes about bodies, brains and the living world.",
    topics,
  }),
  moderator: createUser({
    id: "00000000-0000-4000-8000-000000000004",
    email: "moderator@example.com",
    displayName: "Ruth Cohen",
    role: "moderator",
    topics,
  }),
};

export const getUsers = defineCollection<User>("users", Object.values(SAMPLE_USERS));

export function toAuthor({ id, displayName }: User): Schemas["Author"] {
  return { id, displayName: displayName ?? "" };
}

/** A deleted or suspended account's profile and articles are hidden from other people. */
export function isUserHidden(state: FakeState, userId: string): boolean {
  const user = getUsers(state).find(({ id }) => id === userId);
  return user !== undefined && (user.displayName === null || user.suspensionRuleId !== null);
}

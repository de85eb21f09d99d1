/** The fake's collections by name. Plain JSON, so that the preview can keep it across a reload. */
export type FakeState = Record<string, unknown[]>;

/**
 * Declares a collection and returns its accessor. The accessor returns the stored array, which
 * handlers and tests change in place: `getUsers(state).push(user)`.
 */
export function defineCollection<Item>(
  name: string,
  sampleItems: Item[] = [],
): (state: FakeState) => Item[] {
  return (state) => {
    state[name] ??= JSON.parse(JSON.stringify(sampleItems));
    return state[name] as Item[];
  };
}

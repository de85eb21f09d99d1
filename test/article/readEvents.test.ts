import { signOut } from "@/api";
import {
  recordReadEvent,
  uploadReadEvents,
  useReadEventStore,
} from "@/features/article/readEvents";
import { hydrateStores } from "@/stores/persistedStore";
import { SAMPLE_USERS, setUpDevice } from "@test/support";

const ROUTE = "POST /read-events";

function getPendingEvents() {
  return useReadEventStore.getState().pendingEvents;
}

it("uploads a repeated event once", async () => {
  const { backend } = await setUpDevice();
  recordReadEvent("a", "seen");
  await uploadReadEvents();

  recordReadEvent("a", "seen");
  await uploadReadEvents();

  expect(backend.api.getRequests(ROUTE)).toHaveLength(1);
});

it("uploads at most 100 events in one request", async () => {
  const { backend } = await setUpDevice();
  for (let index = 0; index < 101; index += 1) recordReadEvent(`article-${index}`, "seen");

  await uploadReadEvents();

  expect(backend.api.getRequests(ROUTE)[0].body.events).toHaveLength(100);
  expect(getPendingEvents()).toEqual([{ articleId: "article-100", kind: "seen" }]);
});

it("keeps an event that is recorded during an upload", async () => {
  await setUpDevice();
  recordReadEvent("a", "opened");

  const upload = uploadReadEvents();
  recordReadEvent("a", "finished");
  await upload;

  expect(getPendingEvents()).toEqual([{ articleId: "a", kind: "finished" }]);
});

it("keeps events across a failed upload and a restart", async () => {
  const { backend } = await setUpDevice();
  backend.api.setFault(ROUTE, { type: "fail" });
  recordReadEvent("a", "opened");

  await uploadReadEvents();
  await hydrateStores();

  expect(getPendingEvents()).toEqual([{ articleId: "a", kind: "opened" }]);
});

it("drops a batch that the server refuses", async () => {
  const { backend } = await setUpDevice();
  backend.api.setFault(ROUTE, { type: "refuse", status: 400, code: "invalid_request" });
  recordReadEvent("a", "opened");

  await uploadReadEvents();

  expect(getPendingEvents()).toEqual([]);
});

it("forgets the history on sign-out", async () => {
  await setUpDevice({ user: SAMPLE_USERS.member });
  recordReadEvent("a", "finished");

  await signOut();

  expect(useReadEventStore.getState().history.finished).toEqual([]);
});

import { createEmptyContent } from "@/features/composer/draft/draftContent";
import { editContent } from "@/features/composer/draft/draftEdits";
import { createDraft, findDraft } from "@/features/composer/draft/draftStore";
import { refreshDraft, saveDraft } from "@/features/composer/draft/draftSync";
import { publishDraft } from "@/features/composer/draft/publishDraft";
import { hasUnsentWriting } from "@/stores/accountStore";
import { SAMPLE_USERS, setUpDevice } from "@test/support";

import { getArticles } from "../../dev/fake/sampleArticles";
import { createBackendWithDraft, createPayload, DRAFT_ID, getServerDraft } from "./composerSupport";

async function loadDraft() {
  const backend = createBackendWithDraft();
  await setUpDevice({ user: SAMPLE_USERS.member, backend });
  await refreshDraft(DRAFT_ID);
  return backend;
}

function saveOnOtherDevice(backend, changes) {
  Object.assign(getServerDraft(backend), { revision: 2, content: createPayload(changes) });
}

function listPublications(backend) {
  return getArticles(backend.state).filter(({ id }) => id === DRAFT_ID);
}

it("saves both devices' text after a conflict", async () => {
  const backend = await loadDraft();
  const sections = [...createPayload().sections, { text: "From the other device." }];
  saveOnOtherDevice(backend, { sections });

  editContent(DRAFT_ID, { title: "Typed here" });
  await saveDraft(DRAFT_ID);

  expect(getServerDraft(backend).content).toMatchObject({ title: "Typed here", sections });
});

it("does not mistake its own save for a conflict after a lost response", async () => {
  const backend = await loadDraft();
  backend.api.setFault("PUT /drafts/{id}", { type: "dropResponse" });
  editContent(DRAFT_ID, { title: "First words" });
  await saveDraft(DRAFT_ID);
  backend.api.clearFault("PUT /drafts/{id}");

  editContent(DRAFT_ID, { title: "First words, and more" });
  await saveDraft(DRAFT_ID);

  expect(getServerDraft(backend).content.title).toBe("First words, and more");
});

it("sends nothing for a draft with only a topic", async () => {
  const { backend } = await setUpDevice({ user: SAMPLE_USERS.member });

  await saveDraft(createDraft({ ...createEmptyContent("en"), topicId: "food" }));

  expect(backend.api.getRequests("PUT /drafts/{id}")).toEqual([]);
});

it("reports unsent writing until the save succeeds", async () => {
  await loadDraft();
  editContent(DRAFT_ID, { title: "Typed here" });
  expect(hasUnsentWriting()).toBe(true);

  await saveDraft(DRAFT_ID);

  expect(hasUnsentWriting()).toBe(false);
});

it("drops the device's unchanged copy of a draft that was deleted elsewhere", async () => {
  const backend = await loadDraft();
  backend.state.drafts = [];

  await expect(refreshDraft(DRAFT_ID)).rejects.toMatchObject({ code: "not_found" });

  expect(findDraft(DRAFT_ID)).toBeUndefined();
});

it("does not publish text that the writer has not previewed", async () => {
  const backend = await loadDraft();
  saveOnOtherDevice(backend, { title: "Changed elsewhere" });

  expect(await publishDraft(DRAFT_ID)).toBeNull();

  expect(listPublications(backend)).toEqual([]);
  expect(findDraft(DRAFT_ID).content.title).toBe("Changed elsewhere");
});

it("publishes one article when the first response is lost", async () => {
  const backend = await loadDraft();
  backend.api.setFault("POST /drafts/{id}/publish", { type: "dropResponse" });
  await expect(publishDraft(DRAFT_ID)).rejects.toThrow();
  backend.api.clearFault("POST /drafts/{id}/publish");

  await publishDraft(DRAFT_ID);

  expect(listPublications(backend)).toHaveLength(1);
});

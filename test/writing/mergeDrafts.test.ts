import { createSection, toPayload } from "@/features/composer/draft/draftContent";
import { mergeDrafts } from "@/features/composer/draft/mergeDrafts";

function createContent(texts, overrides = {}) {
  const fields = { topicId: "food", language: "en", title: "Bread", teaser: "", takeaway: "" };
  return { ...fields, sections: texts.map((text) => createSection(text)), ...overrides };
}

function mergeTexts(base, local, remote) {
  const basePayload = toPayload(createContent(base));
  const merged = mergeDrafts(basePayload, createContent(local), createContent(remote));
  return merged.sections.map(({ text }) => text);
}

it.each([
  ["a section added elsewhere", ["A"], ["A typed"], ["A", "B"], ["A typed", "B"]],
  ["both versions of one section", ["A"], ["A here"], ["A there"], ["A there", "A here"]],
  ["edits to different sections", ["A", "B"], ["A1", "B"], ["A", "B1"], ["A1", "B1"]],
  ["an edit to a section removed elsewhere", ["A", "B"], ["A", "B1"], ["A"], ["A", "B1"]],
  ["an edit made elsewhere to a removed section", ["A", "B"], ["A"], ["A", "B1"], ["A", "B1"]],
  ["an order changed elsewhere", ["A", "B"], ["A", "B"], ["B", "A"], ["B", "A"]],
  ["one copy of the same addition", ["A"], ["A", "B "], ["A", "B"], ["A", "B "]],
])("keeps %s", (_name, base, local, remote, expected) => {
  expect(mergeTexts(base, local, remote)).toEqual(expected);
});

it.each([
  ["only this device", "Rye", "Bread", "Rye"],
  ["only the other device", "Bread", "Toast", "Toast"],
  ["both devices", "Rye", "Toast", "Toast Rye"],
])("keeps a title that %s changed", (_name, localTitle, remoteTitle, expected) => {
  const merged = mergeDrafts(
    toPayload(createContent([])),
    createContent([], { title: localTitle }),
    createContent([], { title: remoteTitle }),
  );

  expect(merged.title).toBe(expected);
});

it("keeps a photo that is not uploaded yet", () => {
  const photo = { id: null, fileKey: "photo.jpg", width: 4, height: 3, caption: "" };
  const local = createContent([], { sections: [{ ...createSection("A"), photo }] });

  const merged = mergeDrafts(toPayload(createContent(["A"])), local, createContent(["A", "B"]));

  expect(merged.sections).toMatchObject([{ text: "A", photo }, { text: "B" }]);
});

it("keeps the file of a photo whose section changed elsewhere", () => {
  const photo = { id: "photo-id", fileKey: "photo.jpg", width: 4, height: 3, caption: "" };
  const local = createContent([], { sections: [{ ...createSection("A"), photo }] });
  const remoteSection = { ...createSection("A there"), photo: { ...photo, fileKey: null } };

  const merged = mergeDrafts(
    toPayload(local),
    local,
    createContent([], { sections: [remoteSection] }),
  );

  expect(merged.sections).toMatchObject([{ text: "A there", photo }]);
});

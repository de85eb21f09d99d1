import { afterEach, describe, expect, it, vi } from "vitest";
import { createTranslator } from "../../src/integrations/translation/translator.ts";
import { startLibreTranslateServer } from "../support/libreTranslateServer.ts";
import { createTemporaryDirectory } from "../support/temporaryDirectory.ts";

vi.setConfig({ testTimeout: 60_000 });
afterEach(() => vi.unstubAllEnvs());

describe("LibreTranslate protocol", () => {
  async function createRemoteTranslator({ respond = undefined, timeoutMs = undefined } = {}) {
    const server = await startLibreTranslateServer({ respond });
    return { server, translator: createTranslator(server.url, timeoutMs) };
  }

  it("lists the server's pairs of distinct languages", async () => {
    const { translator } = await createRemoteTranslator();
    const pairs = await translator.getLanguagePairs();
    expect(pairs.filter(({ source }) => source === "fr")).toEqual([
      { source: "fr", target: "en" },
      { source: "fr", target: "he" },
    ]);
  });

  it("accepts a base URL with a trailing slash", async () => {
    const server = await startLibreTranslateServer();
    expect(await createTranslator(`${server.url}/`).getLanguagePairs()).toHaveLength(6);
  });

  it("sends all paragraphs as plain text in one request", async () => {
    const { server, translator } = await createRemoteTranslator();
    await translator.translateTexts(["Titre", "Un\n\nDeux"], "fr", "he");
    expect(server.requests).toEqual([
      { q: ["Titre", "Un", "Deux"], source: "fr", target: "he", format: "text" },
    ]);
  });

  it("keeps paragraph breaks and the positions of empty texts", async () => {
    const { translator } = await createRemoteTranslator();
    const translations = await translator.translateTexts(["Un\n\nDeux", "", "Trois"], "fr", "en");
    expect(translations).toEqual(["[en] Un\n\n[en] Deux", "", "[en] Trois"]);
  });

  it("sends no request when every text is empty", async () => {
    const { server, translator } = await createRemoteTranslator();
    await translator.translateTexts(["", " "], "fr", "en");
    expect(server.requests).toEqual([]);
  });

  it("removes control characters from the output", async () => {
    const respond = (_request, response) => response.json({ translatedText: ["O\0ne\u202E"] });
    const { translator } = await createRemoteTranslator({ respond });
    expect(await translator.translateTexts(["Un"], "fr", "en")).toEqual(["One"]);
  });

  it.each([
    [400, { error: "Invalid request" }, "HTTP 400"],
    [403, { error: "Invalid API key" }, "HTTP 403"],
    [429, { error: "Slowdown" }, "HTTP 429"],
    [500, { error: "Cannot translate text" }, "HTTP 500"],
    [200, { translatedText: "One Two" }, "invalid body"],
    [200, { translatedText: ["One"] }, "expected 2 translations, received 1"],
    [200, { translatedText: ["One", " "] }, "translation at index 1 is empty"],
  ])("rejects HTTP %i with %j", async (status, body, expectedMessage) => {
    const respond = (_request, response) => response.status(status).json(body);
    const { translator } = await createRemoteTranslator({ respond });
    const result = translator.translateTexts(["Un", "Deux"], "fr", "en");
    await expect(result).rejects.toThrow(expectedMessage);
  });

  it("rejects at the timeout", async () => {
    const { translator } = await createRemoteTranslator({ respond: () => {}, timeoutMs: 50 });
    const result = translator.translateTexts(["Un"], "fr", "en");
    await expect(result).rejects.toMatchObject({ name: "TimeoutError" });
  });
});

describe("Apertium", () => {
  const translator = createTranslator(undefined);

  it("offers French to English", async () => {
    expect(await translator.getLanguagePairs()).toContainEqual({ source: "fr", target: "en" });
  });

  it("offers no pair when it is not installed", async () => {
    vi.stubEnv("PATH", await createTemporaryDirectory());
    expect(await translator.getLanguagePairs()).toEqual([]);
  });

  it("translates each French text and keeps its paragraph breaks", async () => {
    const texts = ["Le chat", "noir", "Les abeilles dansent.\n\nL’eau est froide."];
    expect(await translator.translateTexts(texts, "fr", "en")).toEqual([
      "The cat",
      expect.stringMatching(/^black$/i),
      "The bees dance.\n\nThe water is cold.",
    ]);
  });

  it.each(["[10] ^1$ <2> \\ / @ # * {3} ~ + | $(4) `5`", "[[", "]", "\\", "😀 שלום"])(
    "passes %s through as text",
    async (text) => {
      const translations = await translator.translateTexts([text, "Le chat"], "fr", "en");
      expect(translations).toEqual([text, "The cat"]);
    },
  );

  it("translates the text that follows a U+FFFF noncharacter", async () => {
    const [translation] = await translator.translateTexts(["Le chat \uFFFFdort."], "fr", "en");
    expect(translation).toBe("The cat sleeps.");
  });

  it("rejects Hebrew as a target", async () => {
    const result = translator.translateTexts(["Le chat"], "fr", "he");
    await expect(result).rejects.toThrow("no installed modes from fr to he");
  });
});

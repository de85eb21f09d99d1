import { randomUUID } from "node:crypto";
import { Ajv2020 } from "ajv/dist/2020.js";
import addFormats from "ajv-formats";
import fc from "fast-check";
import { beforeEach, expect, it } from "vitest";
import document from "../../openapi.json" with { type: "json" };
import { createSession } from "../../src/features/auth/sessions.ts";
import { createSpeechService } from "../../src/integrations/speech/speechService.ts";
import { createClient } from "../support/client.ts";
import {
  createTestArticle,
  createTestInsight,
  createTestReply,
  createTestUser,
} from "../support/factories.ts";
import { openSocket } from "../support/socket.ts";
import { useTestServer } from "../support/useTestServer.ts";
import { createArbitraries, textArbitrary } from "./arbitraries.ts";

const server = await useTestServer({ environment: { RATE_LIMIT_MULTIPLIER: "1000" } });
const speechService = await createSpeechService(undefined);
beforeEach(() => void (server.services.speechService = speechService));

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 80),
  endOnFailure: true,
};

const ajv = new Ajv2020({ strict: false });
addFormats(ajv);

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation })),
);

function createValidator(schema) {
  const validate = ajv.compile({ ...schema, components: document.components });
  return (value) => (validate(value) ? null : ajv.errorsText(validate.errors));
}

/** Creates a moderator with content in several states, so that generated ids reach real rows. */
async function createPopulatedAccount() {
  const user = await createTestUser(server, { role: "moderator", translationsOn: true });
  const articles = [
    await createTestArticle(server, { author: user }),
    await createTestArticle(server),
  ];
  const rows = [user, ...articles, { id: articles[1].authorId }, { id: randomUUID() }];
  for (const article of articles) {
    const insight = await createTestInsight(server, { article, user });
    rows.push(insight, await createTestInsight(server, { article, status: "flagged" }));
    rows.push(
      await createTestReply(server, { insight }),
      await createTestReply(server, { insight, user, status: "removed" }),
    );
  }
  return { user, ...createArbitraries(rows.map(({ id }) => id)) };
}

function encodeParameter(value) {
  return encodeURIComponent(
    (typeof value === "string" ? value : JSON.stringify(value)).toWellFormed(),
  );
}

function createRequestArbitrary({ parameters = [], requestBody }, createArbitrary) {
  const toRecord = (location, constraints) => {
    const fields = parameters.filter((parameter) => parameter.in === location);
    return fc.record(
      Object.fromEntries(
        fields.map(({ name, schema }) => [name, createArbitrary(schema).map(encodeParameter)]),
      ),
      constraints,
    );
  };
  const bodySchema = requestBody?.content["application/json"]?.schema;
  return fc.record({
    isGuest: fc.nat(9).map((value) => value === 9),
    pathValues: toRecord("path"),
    queryValues: toRecord("query", { requiredKeys: [] }),
    body: bodySchema
      ? createArbitrary(bodySchema).map((value) => JSON.stringify(value))
      : fc.constant(undefined),
    file: requestBody && !bodySchema ? fc.uint8Array() : fc.constant(undefined),
  });
}

function sendRequest(client, { method, path }, { pathValues, queryValues, body, file }) {
  const query = Object.entries(queryValues)
    .map((entry) => entry.join("="))
    .join("&");
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => pathValues[name] || "-")}?${query}`;
  const request = client[method](url);
  if (file) return request.field("language", "en").attach("file", Buffer.from(file), "upload");
  return body === undefined ? request : request.type("json").send(body);
}

it.each(operations)(
  "$method $path answers generated input as the OpenAPI file says",
  { timeout: 180_000 },
  async (operation) => {
    const { user, createArbitrary } = await createPopulatedAccount();
    const validateError = createValidator(
      operation.responses.default.content["application/json"].schema,
    );
    const successSchema = operation.responses[200]?.content["application/json"]?.schema;
    const validateSuccess = createValidator(successSchema ?? {});

    const property = fc.asyncProperty(
      createRequestArbitrary(operation, createArbitrary),
      async (input) => {
        // A session of its own, since some routes end it.
        const token = input.isGuest
          ? undefined
          : await createSession(server.database, user.id, new Date());
        const response = await sendRequest(createClient(server, token), operation, input);
        expect(response.status, server.logLines.at(-1)).not.toBe(500);
        if (response.ok)
          expect(Object.keys(operation.responses)).toContain(String(response.status));
        if (response.type !== "application/json") return;
        expect((response.ok ? validateSuccess : validateError)(response.body)).toBeNull();
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

it("answers generated socket frames as the OpenAPI file says", async () => {
  const { user, createArbitrary } = await createPopulatedAccount();
  const validateFrame = createValidator(document.components.schemas.ServerFrame);
  const frameArbitrary = fc.oneof(
    createArbitrary(document.components.schemas.ClientFrame)
      .filter((frame) => frame?.type !== "unsubscribe")
      .map((frame) => JSON.stringify(frame)),
    textArbitrary,
    fc.uint8Array().map(Buffer.from),
  );

  const property = fc.asyncProperty(
    frameArbitrary.filter((frame) => Buffer.byteLength(frame) <= 1024),
    async (frame) => {
      const answer = await (await openSocket(server, user)).sendAndWait(frame);
      expect([validateFrame(answer), answer.code === "internal_error"]).toEqual([null, false]);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

import { callApi, formatErrorBody, NetworkError, RequestCancelledError, uploadToApi } from "@/api";
import { createTranslator } from "@/i18n";
import { useSessionStore } from "@/stores/sessionStore";
import { SAMPLE_USERS, setUpDevice } from "@test/support";

const ENDLESS_DELAY = { type: "delay", until: new Promise(() => {}) };

const getMe = (options) => callApi((api) => api.GET("/me"), options);

it("authenticates a member's request", async () => {
  await setUpDevice({ user: SAMPLE_USERS.member });

  await expect(getMe()).resolves.toMatchObject({ id: SAMPLE_USERS.member.id });
});

it("sends a guest's device id and no token", async () => {
  const fetch = jest.fn(async () => new Response("{}"));
  await setUpDevice({ services: { fetch } });

  await callApi((api) => api.GET("/capabilities"));

  const [[{ headers }]] = fetch.mock.calls;
  expect(headers.get("X-Device-Id")).toBe(useSessionStore.getState().deviceId);
  expect(headers.has("Authorization")).toBe(false);
});

it("throws the server's error code", async () => {
  const { backend } = await setUpDevice();
  backend.api.setFault("GET /me", { type: "refuse", status: 403, code: "account_suspended" });

  await expect(getMe()).rejects.toMatchObject({ status: 403, code: "account_suspended" });
});

it("reports a proxy's error page as service_unavailable", async () => {
  const fetch = async () => new Response("<h1>Bad Gateway</h1>", { status: 502 });
  await setUpDevice({ services: { fetch } });

  await expect(getMe()).rejects.toMatchObject({ code: "service_unavailable" });
});

it("reports a proxy's refusal of an upload as payload_too_large", async () => {
  const uploadFile = async () => ({ status: 413, body: "<h1>Too large</h1>" });
  await setUpDevice({ services: { uploadFile } });

  const upload = uploadToApi("/photos", { fileUri: "file:///a.jpg" });

  await expect(upload).rejects.toMatchObject({ code: "payload_too_large" });
});

it("throws NetworkError when the request times out", async () => {
  const { backend } = await setUpDevice();
  backend.api.setFault("GET /me", ENDLESS_DELAY);

  await expect(getMe({ timeoutMs: 1 })).rejects.toBeInstanceOf(NetworkError);
});

it("throws RequestCancelledError when the caller aborts", async () => {
  const { backend } = await setUpDevice();
  backend.api.setFault("GET /me", ENDLESS_DELAY);
  const controller = new AbortController();

  const request = getMe({ signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toBeInstanceOf(RequestCancelledError);
});

it.each([
  [
    { code: "content_rejected", ruleId: "advertising" },
    "This doesn't meet our rules: Advertising.",
  ],
  [{ code: "rate_limited", retryAfterSeconds: 90 }, "Too many attempts. Try again in 2 minutes."],
  [{ code: "code_of_a_newer_server" }, "Something went wrong. Please try again."],
])("explains the error %j", (body, expected) => {
  expect(formatErrorBody(body, createTranslator("en").t)).toBe(expected);
});

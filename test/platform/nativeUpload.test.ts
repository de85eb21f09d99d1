import { uploadFile } from "@/platform/native/files";

const UPLOAD = {
  url: "https://asimon.example/speak",
  headers: { Authorization: "Bearer token" },
  fileUri: "file:///documents/recording.m4a",
  fieldName: "file",
  mimeType: "audio/mp4",
  fields: { language: "he" },
  timeoutMs: 420_000,
};

let request;

beforeEach(() => {
  request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: () => request.onabort(),
  };
  global.XMLHttpRequest = jest.fn(() => request);
  global.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;
});

it("sends the file by its URI, with the fields and the timeout", () => {
  uploadFile(UPLOAD);

  expect(request.timeout).toBe(420_000);
  expect(request.send.mock.calls[0][0].getParts()).toMatchObject([
    { fieldName: "file", uri: UPLOAD.fileUri, type: "audio/mp4" },
    { fieldName: "language", string: "he" },
  ]);
});

it("resolves with an error status instead of rejecting", async () => {
  const result = uploadFile(UPLOAD);

  Object.assign(request, { status: 422, responseText: "{}" }).onload();

  expect(await result).toEqual({ status: 422, body: "{}" });
});

it("rejects when the caller aborts", async () => {
  const controller = new AbortController();
  const result = uploadFile({ ...UPLOAD, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow("received no response");
});

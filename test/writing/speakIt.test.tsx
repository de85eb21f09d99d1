import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";

import { getCurrentRouteName } from "@test/support";

import { SAMPLE_SPOKEN_PARTS } from "../../dev/fake/speech";
import { openDraft, press } from "./composerSupport";

const recorder = jest.requireMock("expo-audio").useAudioRecorder();

function setRecorderStatus(status) {
  recorder.getStatus.mockReturnValue({ isRecording: true, metering: -20, ...status });
}

async function startRecording(overrides) {
  const app = await openDraft(overrides);
  setRecorderStatus({ durationMillis: 102_000 });
  await press(/Speak it/);
  await press(/Tap to start/);
  await screen.findByText("1:42");
  return app;
}

beforeEach(() => {
  requestRecordingPermissionsAsync.mockClear();
  recorder.stop.mockClear();
});

afterEach(() => act(() => focusManager.setFocused(true)));

it("asks for the microphone only on the tap, and explains a denial", async () => {
  await openDraft();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await press(/Speak it/);

  expect(await screen.findByRole("alert")).toHaveTextContent(/can't use the microphone/);
  expect(getCurrentRouteName()).toBe("Composer");
});

it("explains an unavailable language without asking for the microphone", async () => {
  await openDraft({ language: "he" });

  await press(/Not available in this language/);

  expect(await screen.findByText(/doesn't understand Hebrew/)).toBeOnTheScreen();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it("fills empty parts after the review", async () => {
  await startRecording({ title: "" });

  await press(/Tap to finish/);
  await press("Add to my draft");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(SAMPLE_SPOKEN_PARTS.title);
});

it("replaces typed text only when the writer chooses to", async () => {
  await startRecording({ teaser: "", sections: [], takeaway: "" });
  await press(/Tap to finish/);

  fireEvent.press(await screen.findByRole("radio", { name: "Use what I said instead" }));
  await press("Add to my draft");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(SAMPLE_SPOKEN_PARTS.title);
});

it("adds the spoken body after the typed one", async () => {
  await startRecording({ sections: [{ text: "Typed first." }] });
  await press(/Tap to finish/);

  await press("Add to my draft");
  await press("Next");

  expect(screen.getByLabelText("Section 1")).toHaveDisplayValue("Typed first.");
  expect(screen.getByLabelText("Section 2").props.value).toBe(SAMPLE_SPOKEN_PARTS.body);
});

it("keeps an interrupted recording through a failed transcription", async () => {
  const { backend, services } = await startRecording();
  backend.api.setFault("POST /speak", { type: "fail" });
  setRecorderStatus({ isRecording: false, durationMillis: 102_000 });
  await press("Use this recording");
  await screen.findByText("We couldn't turn it into text");
  expect(services.fileStorage.deleteFile).not.toHaveBeenCalled();
  backend.api.clearFault("POST /speak");

  await press("Retry");
  await press("Add to my draft");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Stale bread");
});

it("closes the audio file when the app goes to the background", async () => {
  await startRecording();

  await act(async () => focusManager.setFocused(false));

  expect(await screen.findByText("Recording kept · 1:42")).toBeOnTheScreen();
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

it("finishes by itself at six minutes", async () => {
  await startRecording();

  setRecorderStatus({ durationMillis: 360_000 });

  expect(await screen.findByText("Check each part")).toBeOnTheScreen();
});

it("discards a recording in progress after asking", async () => {
  const { services } = await startRecording();

  await press("Close");
  await press("Discard");

  await waitFor(() => expect(getCurrentRouteName()).toBe("Composer"));
  expect(services.fileStorage.keepFile).not.toHaveBeenCalled();
});

it("offers only a new recording after silence", async () => {
  const { backend } = await startRecording();
  backend.api.setFault("POST /speak", { type: "refuse", status: 422, code: "audio_silent" });

  await press(/Tap to finish/);

  expect(await screen.findByText(/couldn't hear any words/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

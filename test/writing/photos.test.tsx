import { act, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { getServerDraft, openDraft, press, typeText } from "./composerSupport";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockLibraryPhoto({ width = 800, height = 600 } = {}) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/small.jpg", width, height }));
  const context = { resize: jest.fn(), renderAsync: async () => ({ width, height, saveAsync }) };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///cache/IMG_1.heic" }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

async function addPhoto() {
  await press("Add a photo");
  await screen.findByLabelText("Caption");
}

function waitForSavedPhoto(backend) {
  return waitFor(() => expect(getServerDraft(backend).content.sections[0].photoId).toBeDefined());
}

it("explains denied access and offers the settings", async () => {
  const { services } = await openDraft({ step: 3 });
  services.requestPhotoAccess.mockResolvedValue(false);

  await press("Add a photo");

  expect(await screen.findByRole("alert")).toHaveTextContent(/can't open your photos/);
  expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])("converts a %i × %i photo to a JPEG within 1,600 pixels", async (width, height, resizeCalls) => {
  const { resize, saveAsync } = mockLibraryPhoto({ width, height });
  await openDraft({ step: 3 });

  await addPhoto();

  expect(resize.mock.calls).toEqual(resizeCalls);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

it("does not re-render a photo while its caption is typed", async () => {
  mockLibraryPhoto();
  await openDraft({ step: 3 });
  await addPhoto();
  const { props } = screen.getByRole("button", { name: "Remove the photo" });

  typeText("Caption", "Two days old");

  expect(screen.getByRole("button", { name: "Remove the photo" }).props).toBe(props);
});

it("uploads again on Retry after a failure", async () => {
  mockLibraryPhoto();
  const { backend } = await openDraft({ step: 3 });
  backend.api.setFault("POST /photos", { type: "fail" });
  await addPhoto();
  await screen.findByText(/The photo didn't upload/);
  backend.api.clearFault("POST /photos");

  await press("Retry");

  await waitForSavedPhoto(backend);
});

it("uploads a photo that was added offline on reconnection", async () => {
  mockLibraryPhoto();
  const { backend } = await openDraft({ step: 3 });
  act(() => backend.setOnline(false));
  await addPhoto();

  act(() => backend.setOnline(true));

  await waitForSavedPhoto(backend);
});

it("keeps the photo's file until the article is published", async () => {
  mockLibraryPhoto();
  const { backend, services } = await openDraft({ step: 3 });
  await addPhoto();
  await waitForSavedPhoto(backend);
  expect(services.fileStorage.deleteFile).not.toHaveBeenCalled();

  for (const name of ["Next", "Next", "Publish"]) await press(name);

  await screen.findByText("Your idea is out");
  expect(services.fileStorage.deleteFile).toHaveBeenCalledWith("small.jpg");
});

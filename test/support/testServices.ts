import type { Services } from "@/platform";
import type { Direction } from "@/utils/direction";

import { PaperMenu } from "../../dev/browser/PaperMenu";
import type { FakeBackend } from "../../dev/fakeBackend";

/** Services of a phone in memory. As on a phone, a new direction applies only after a reload. */
export function createTestServices(backend: FakeBackend, direction: Direction = "ltr"): Services {
  let token: string | null = null;
  let nextDirection = direction;

  return {
    ...backend.services,
    tokenStorage: {
      getToken: async () => token,
      setToken: async (value) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    fileStorage: {
      keepFile: jest.fn(async (uri) => uri.slice(uri.lastIndexOf("/") + 1)),
      getFileUri: (fileKey) => `file:///documents/${fileKey}`,
      deleteFile: jest.fn(async () => undefined),
      deleteAllFiles: jest.fn(async () => undefined),
    },
    sharing: {
      shareLink: jest.fn(async () => undefined),
      shareImage: jest.fn(async () => undefined),
      shareJsonFile: jest.fn(async () => undefined),
    },
    requestPhotoAccess: jest.fn(async () => true),
    layout: {
      getDirection: () => direction,
      setDirection: (value) => void (nextDirection = value),
      reloadApp: jest.fn(async () => void (direction = nextDirection)),
    },
    Menu: PaperMenu,
  };
}

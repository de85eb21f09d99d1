import { onlineManager } from "@tanstack/react-query";

import { startSession } from "@/api/session";
import type { Schemas } from "@/api/types";
import type { UiLanguage } from "@/constants";
import { provideServices, type Services } from "@/platform";
import { hydrateStores } from "@/stores/persistedStore";
import { usePreferencesStore } from "@/stores/preferencesStore";
import { getLanguageDirection } from "@/utils/direction";

import { createSessionToken } from "../../dev/fake/auth";
import { getUsers, SAMPLE_USERS } from "../../dev/fake/users";
import { createFakeBackend, type FakeBackend } from "../../dev/fakeBackend";
import { createTestServices } from "./testServices";

export interface DeviceOptions {
  /** The signed-in user, such as `SAMPLE_USERS.member`. A guest by default. */
  user?: Schemas["Me"];
  language?: UiLanguage;
  isOnboardingComplete?: boolean;
  /** A backend whose state or faults the test has already arranged. */
  backend?: FakeBackend;
  services?: Partial<Services>;
}

export interface Device {
  backend: FakeBackend;
  services: Services;
}

/** Starts a session without the sign-in screens. The backend's copy of `user` is replaced. */
export async function signInAs({ state }: FakeBackend, user: Schemas["Me"]): Promise<void> {
  state.users = [...getUsers(state).filter(({ id }) => id !== user.id), { ...user }];
  await startSession(createSessionToken(state, user.id), user);
}

/** Prepares the services and stores of a new installation, for tests that render nothing. */
export async function setUpDevice(options: DeviceOptions = {}): Promise<Device> {
  const { user, language = "en", isOnboardingComplete = true } = options;
  const backend = options.backend ?? createFakeBackend();
  const services = {
    ...createTestServices(backend, getLanguageDirection(language)),
    ...options.services,
  };
  provideServices(services);
  onlineManager.setOnline(true);
  await hydrateStores();
  usePreferencesStore.setState({ uiLanguage: language });
  if (isOnboardingComplete) {
    const topics = SAMPLE_USERS.member.topics;
    usePreferencesStore.setState({ topics, isAgeConfirmed: true, isOnboardingComplete });
  }
  if (user) {
    await signInAs(backend, { ...user, uiLanguage: language });
  }
  return { backend, services };
}

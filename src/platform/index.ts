import { create } from "zustand";

import type { Services } from "./services";

export type * from "./services";

const useServicesStore = create<{ services?: Services }>(() => ({}));

function selectServices({ services }: { services?: Services }): Services {
  if (!services) {
    throw new Error("Services were read before provideServices was called");
  }
  return services;
}

/** Called once by App, with the services that the entry point passed to it. */
export function provideServices(services: Services): void {
  useServicesStore.setState({ services });
}

export function useServices(): Services {
  return useServicesStore(selectServices);
}

/** Returns the services to code that runs outside a component. */
export function getServices(): Services {
  return selectServices(useServicesStore.getState());
}

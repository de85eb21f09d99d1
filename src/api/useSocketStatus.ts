import { useStore } from "zustand";

import { socketClient, type SocketStatus } from "./socketClient";

export function useSocketStatus(): SocketStatus {
  return useStore(socketClient.statusStore);
}

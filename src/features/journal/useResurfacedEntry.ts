import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { callApi, queryClient, type Schemas } from "@/api";
import { createAccountStore } from "@/stores/accountStore";
import { getLocalDate } from "@/utils/localDate";

import type { JournalEntry } from "./journalRows";

type Resurfacing = Schemas["Resurfacing"] & { localDate: string };

interface ResurfacedEntry {
  entry: JournalEntry;
  dismiss: () => void;
}

const RESURFACED_KEY = ["journal", "resurfaced"];

const useDismissalStore = createAccountStore<{ dismissedDate: string | null }>(
  { name: "resurfacingDismissal" },
  () => ({ dismissedDate: null }),
);

/** Sends today's dismissal if this device has one; otherwise requests today's insight. */
async function syncResurfacing(signal: AbortSignal): Promise<Resurfacing> {
  const localDate = getLocalDate();
  const request = { params: { path: { localDate } } };
  if (useDismissalStore.getState().dismissedDate === localDate) {
    await callApi((api) => api.DELETE("/journal/resurfaced/{localDate}", request), { signal });
    return { localDate, entry: null };
  }
  const { entry } = await callApi((api) => api.PUT("/journal/resurfaced/{localDate}", request), {
    signal,
  });
  return { localDate, entry };
}

function dismissResurfacing({ localDate }: Resurfacing): void {
  useDismissalStore.setState({ dismissedDate: localDate });
  void queryClient.invalidateQueries({ queryKey: RESURFACED_KEY });
}

/** Returns today's older insight, or null when there is none or it was dismissed. */
export function useResurfacedEntry(): ResurfacedEntry | null {
  const dismissedDate = useDismissalStore((state) => state.dismissedDate);
  const { data } = useQuery({
    queryKey: RESURFACED_KEY,
    queryFn: ({ signal }) => syncResurfacing(signal),
    // The request counts the insight as shown, so it waits until the journal is on screen.
    enabled: useIsFocused(),
  });

  const today = getLocalDate();
  if (!data?.entry || data.localDate !== today || dismissedDate === today) return null;
  return { entry: data.entry, dismiss: () => dismissResurfacing(data) };
}

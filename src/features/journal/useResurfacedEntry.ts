import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery } from "@tanstack/react-query";

import { callApi, queryClient, useErrorMessage, type Schemas } from "@/api";
import { useSnackbar } from "@/components/shared";
import { getLocalDate } from "@/utils/localDate";

import type { JournalEntry } from "./journalRows";

type Resurfacing = Schemas["Resurfacing"] & { localDate: string };

interface ResurfacedEntry {
  entry: JournalEntry;
  dismiss: () => void;
}

const RESURFACED_KEY = ["journal", "resurfaced"];

async function fetchResurfacing(signal: AbortSignal): Promise<Resurfacing> {
  const localDate = getLocalDate();
  const { entry } = await callApi(
    (api) => api.PUT("/journal/resurfaced/{localDate}", { params: { path: { localDate } } }),
    { signal },
  );
  return { localDate, entry };
}

/** Returns today's older insight, or null when there is none or it was dismissed. */
export function useResurfacedEntry(): ResurfacedEntry | null {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { data } = useQuery({
    queryKey: RESURFACED_KEY,
    queryFn: ({ signal }) => fetchResurfacing(signal),
    // The request counts the insight as shown, so it waits until the journal is on screen.
    enabled: useIsFocused(),
  });
  const dismissal = useMutation({
    // Offline, the card closes at once and the request waits for the connection.
    networkMode: "online",
    mutationFn: ({ localDate }: Resurfacing) =>
      callApi((api) =>
        api.DELETE("/journal/resurfaced/{localDate}", { params: { path: { localDate } } }),
      ),
    onMutate: async (resurfacing) => {
      await queryClient.cancelQueries({ queryKey: RESURFACED_KEY });
      queryClient.setQueryData(RESURFACED_KEY, { ...resurfacing, entry: null });
    },
    onError: (error) => {
      showSnackbar(getErrorMessage(error));
      void queryClient.invalidateQueries({ queryKey: RESURFACED_KEY });
    },
  });

  if (!data?.entry || data.localDate !== getLocalDate()) return null;
  return { entry: data.entry, dismiss: () => dismissal.mutate(data) };
}

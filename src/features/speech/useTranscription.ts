import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { uploadToApi, type Schemas } from "@/api";
import { updateDraft, type Recording } from "@/features/composer/draft/draftStore";
import { getServices } from "@/platform";

// The upload, plus the five minutes that the server allows a transcription.
const TIMEOUT_MS = 7 * 60 * 1000;

export interface Transcription {
  status: "idle" | "pending" | "error" | "success";
  error: unknown;
  /** The sent fraction of the recording, from 0 to 1. */
  uploadFraction: number;
  start: () => void;
}

/** Replaces the draft's recording with spoken parts. Unmounting aborts, and keeps the recording. */
export function useTranscription(
  draftId: string,
  language: string,
  { fileKey }: Recording,
): Transcription {
  const [uploadFraction, setUploadFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const { status, error, mutate } = useMutation({
    mutationFn: () => {
      controllerRef.current = new AbortController();
      setUploadFraction(0);
      return uploadToApi<Schemas["Transcription"]>("/speak", {
        fileUri: getServices().fileStorage.getFileUri(fileKey),
        fieldName: "file",
        mimeType: "audio/mp4",
        fields: { language },
        timeoutMs: TIMEOUT_MS,
        onProgress: setUploadFraction,
        signal: controllerRef.current.signal,
      });
    },
    onSuccess: ({ parts }) => updateDraft(draftId, { spokenParts: parts, recording: null }),
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { status, error, uploadFraction, start: mutate };
}

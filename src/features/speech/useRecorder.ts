import { focusManager } from "@tanstack/react-query";
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from "expo-audio";
import { useEffect, useEffectEvent, useState } from "react";

import type { Recording } from "@/features/composer/draft/draftStore";
import { getServices } from "@/platform";

export const MAX_DURATION_MS = 6 * 60 * 1000;
export const LEVEL_COUNT = 28;

const POLL_INTERVAL_MS = 100;
const SILENCE_DB = -55;
// Mono at this bit rate is ample for speech, and six minutes take under 3 MB.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type RecorderStatus = "idle" | "busy" | "recording" | "denied" | "failed";

interface Progress {
  durationMs: number;
  /** The most recent input levels, from 0 to 1, oldest first. */
  levels: number[];
}

export interface Recorder extends Progress {
  status: RecorderStatus;
  start: () => Promise<void>;
  finish: () => Promise<void>;
  cancel: () => Promise<void>;
}

const NO_PROGRESS: Progress = { durationMs: 0, levels: [] };

function toLevel(meteringDb = SILENCE_DB): number {
  return Math.min(Math.max(1 - meteringDb / SILENCE_DB, 0), 1);
}

/** Calls `onRecorded` with the kept file, also when the time limit or an interruption ends it. */
export function useRecorder(onRecorded: (recording: Recording) => void): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<RecorderStatus>("idle");
  const [progress, setProgress] = useState(NO_PROGRESS);

  async function start(): Promise<void> {
    setStatus("busy");
    setProgress(NO_PROGRESS);
    try {
      if (!(await requestRecordingPermissionsAsync()).granted) return setStatus("denied");
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      setStatus("recording");
    } catch {
      setStatus("failed");
    }
  }

  async function stop(ending: "finished" | "interrupted" | "cancelled"): Promise<void> {
    setStatus("busy");
    try {
      await recorder.stop();
      const { uri } = recorder;
      await setAudioModeAsync({ allowsRecording: false });
      if (ending === "cancelled") return;
      if (!uri) return setStatus("failed");
      const fileKey = await getServices().fileStorage.keepFile(uri);
      const wasInterrupted = ending === "interrupted";
      onRecorded({ fileKey, durationMs: progress.durationMs, wasInterrupted });
    } catch {
      setStatus("failed");
    }
  }

  /** Returns whether the recording goes on. */
  const updateProgress = useEffectEvent((): boolean => {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    // expo-audio pauses for a call and in the background. An M4A file is unreadable until it is
    // closed, so stop now: the system may kill the app before it returns.
    const isInterrupted = !isRecording || !focusManager.isFocused();
    if (isInterrupted || durationMillis >= MAX_DURATION_MS) {
      void stop(isInterrupted ? "interrupted" : "finished");
      return false;
    }
    setProgress(({ levels }) => ({
      durationMs: durationMillis,
      levels: [...levels, toLevel(metering)].slice(-LEVEL_COUNT),
    }));
    return true;
  });

  useEffect(() => {
    if (status !== "recording") return;
    let isActive = true;
    const poll = (): void => void (isActive &&= updateProgress());
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    // Timers do not fire in the background.
    const unsubscribe = focusManager.subscribe(poll);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [status]);

  return {
    status,
    ...progress,
    start,
    finish: () => stop("finished"),
    cancel: () => stop("cancelled"),
  };
}

import type { ColorName } from "@/theme";

export type Tone = "info" | "warning" | "error" | "neutral";

export const TONE_COLORS: Record<Tone, { content: ColorName; background: ColorName }> = {
  info: { content: "primary", background: "primaryContainer" },
  warning: { content: "warning", background: "warningContainer" },
  error: { content: "error", background: "errorContainer" },
  neutral: { content: "onSurfaceVariant", background: "surfaceVariant" },
};

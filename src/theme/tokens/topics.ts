import type { TopicId } from "@/constants";

import type { IconName } from "./icons";

interface TopicTokens {
  darkShade: string;
  lightShade: string;
  icon: IconName;
}

export const TOPIC_TOKENS: Record<TopicId, TopicTokens> = {
  science: { darkShade: "#1B4F8F", lightShade: "#8DBBF5", icon: "flask-outline" },
  technology: { darkShade: "#3B3C8F", lightShade: "#ABADF7", icon: "chip" },
  history: { darkShade: "#6B4226", lightShade: "#DDB08C", icon: "pillar" },
  psychology: { darkShade: "#5E3585", lightShade: "#CDA8F0", icon: "head-lightbulb-outline" },
  health: { darkShade: "#972B43", lightShade: "#F79DAF", icon: "heart-pulse" },
  food: { darkShade: "#9C3F10", lightShade: "#F8AC80", icon: "food-apple-outline" },
  economics: { darkShade: "#155C47", lightShade: "#7FD6B5", icon: "chart-line" },
  society: { darkShade: "#125A6E", lightShade: "#7FCFE6", icon: "account-group-outline" },
  nature: { darkShade: "#3D5F1A", lightShade: "#AED581", icon: "leaf" },
  language: { darkShade: "#822A68", lightShade: "#EFA0D6", icon: "translate" },
  philosophy: { darkShade: "#3C4656", lightShade: "#B4C0D3", icon: "thought-bubble-outline" },
  arts: { darkShade: "#735400", lightShade: "#E8C560", icon: "palette-outline" },
};

import type { Schemas } from "@/api";

/** Something that can be reported, removed and appealed. */
export interface Target {
  targetType: Schemas["TargetType"];
  targetId: string;
}

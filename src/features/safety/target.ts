export interface Target {
  targetType: "article" | "insight" | "reply" | "user";
  targetId: string;
}

export * from "./domain";
export * from "./limits";

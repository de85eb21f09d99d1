import type { components } from "./generated/schema";

/** The named schemas of server/openapi.json, as in `Schemas["Article"]`. */
export type Schemas = components["schemas"];

import { defineMessages } from "../defineMessages";

export const insight = defineMessages({
  en: {},
  he: {},
});

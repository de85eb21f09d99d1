import { defineMessages } from "../defineMessages";

export const feed = defineMessages({
  en: {},
  he: {},
});

import { defineMessages } from "../defineMessages";

export const article = defineMessages({
  en: {},
  he: {},
});

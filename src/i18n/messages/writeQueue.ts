import { defineMessages } from "../defineMessages";

export const writeQueue = defineMessages({
  en: {},
  he: {},
});

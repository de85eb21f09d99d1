import { defineMessages } from "../defineMessages";

export const composer = defineMessages({
  en: {},
  he: {},
});

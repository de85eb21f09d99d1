import { defineMessages } from "../defineMessages";

export const discussion = defineMessages({
  en: {},
  he: {},
});

import { defineMessages } from "../defineMessages";

export const safety = defineMessages({
  en: {},
  he: {},
});

import { defineMessages } from "../defineMessages";

export const speech = defineMessages({
  en: {},
  he: {},
});

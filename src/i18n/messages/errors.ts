import { defineMessages } from "../defineMessages";

export const errors = defineMessages({
  en: {},
  he: {},
});

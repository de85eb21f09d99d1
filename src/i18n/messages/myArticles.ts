import { defineMessages } from "../defineMessages";

export const myArticles = defineMessages({
  en: {},
  he: {},
});

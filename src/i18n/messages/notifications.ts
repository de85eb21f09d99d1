import { defineMessages } from "../defineMessages";

export const notifications = defineMessages({
  en: { title: "Notifications" },
  he: { title: "התראות" },
});

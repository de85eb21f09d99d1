import { defineMessages } from "../defineMessages";

export const share = defineMessages({
  en: {
    title: "Share insight",
    imageLabel: "My insight",
    shareImage: "Share image",
    copyLink: "Copy link",
    linkCopied: "Link copied",
    failed: "The image couldn't be shared. Try again.",
    unavailableTitle: "This insight can't be shared",
    unavailableMessage:
      "You can share your insight once it's posted, while its article is available.",
  },
  he: {
    title: "שיתוף תובנה",
    imageLabel: "התובנה שלי",
    shareImage: "שיתוף התמונה",
    copyLink: "העתקת הקישור",
    linkCopied: "הקישור הועתק",
    failed: "שיתוף התמונה לא הצליח. אפשר לנסות שוב.",
    unavailableTitle: "אי אפשר לשתף את התובנה",
    unavailableMessage: "אפשר לשתף תובנה שלך אחרי שפורסמה, כל עוד המאמר זמין.",
  },
});

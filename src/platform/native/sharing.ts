import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import type { Sharing } from "../services";
import { getExportDirectory } from "./files";

export const sharing: Sharing = {
  shareLink: async ({ url, title }) => {
    // Android ignores `url`, and iOS shows a link preview only for `url`.
    await Share.share(Platform.OS === "ios" ? { url } : { message: url, title }, {
      subject: title,
      dialogTitle: title,
    });
  },
  shareImage: ({ uri, title }) =>
    // view-shot returns a path without a scheme on iOS; shareAsync requires a file URI.
    shareAsync(uri.startsWith("/") ? `file://${uri}` : uri, {
      mimeType: "image/png",
      UTI: "public.png",
      dialogTitle: title,
    }),
  shareJsonFile: async ({ fileName, json, title }) => {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, {
      mimeType: "application/json",
      UTI: "public.json",
      dialogTitle: title,
    });
  },
};

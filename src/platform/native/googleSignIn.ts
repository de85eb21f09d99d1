import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { Platform } from "react-native";

import type { GoogleSignIn } from "../services";

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

export const googleSignIn: GoogleSignIn = {
  isConfigured: Boolean(webClientId && (Platform.OS === "android" || iosClientId)),
  requestIdToken: async () => {
    GoogleSignin.configure({ webClientId, iosClientId });
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === "cancelled") {
      return null;
    }
    // The app keeps only its own session, so the next sign-in offers the account picker again.
    await GoogleSignin.signOut();
    if (!response.data.idToken) {
      throw new Error(`Google returned no ID token for webClientId ${webClientId}`);
    }
    return response.data.idToken;
  },
};

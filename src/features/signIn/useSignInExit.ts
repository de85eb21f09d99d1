import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsSignedIn, useSessionStore } from "@/stores/sessionStore";

import { discardPendingUser } from "./signInActions";
import { useSignInStore } from "./signInStore";

function completeSignIn(): void {
  const { onSignedIn } = useSignInStore.getState();
  useSignInStore.setState(useSignInStore.getInitialState(), true);
  onSignedIn?.();
}

/** The email and a sent code are kept, so that reopening sign-in continues with them. */
function abandonSignIn(): void {
  useSignInStore.setState({ onSignedIn: undefined });
  if (useSignInStore.getState().pendingUser) {
    void discardPendingUser();
  }
}

/** Closes the sign-in screen once the session starts, and cleans up when the user closes it. */
export function useSignInExit(): void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
      completeSignIn();
    }
  }, [isSignedIn, navigation]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        if (!useSessionStore.getState().user) {
          abandonSignIn();
        }
      }),
    [navigation],
  );
}

import { useRequireSignIn } from "@/features/signIn";
import { useAppNavigation } from "@/navigation";

/** Returns a function that starts a new article, after sign-in for a guest. */
export function useOpenComposer(): () => void {
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const openComposer = (): void => navigation.navigate("Composer");

  return () => {
    if (requireSignIn({ onSignedIn: openComposer })) openComposer();
  };
}

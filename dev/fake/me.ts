import { defineFakeRoute, type FakeRoute } from "./route";

export const meRoutes: FakeRoute[] = [
  defineFakeRoute("get", "/capabilities", () => ({
    speechLanguages: ["en"],
    isGoogleSignInAvailable: true,
    contactEmail: "hello@example.com",
  })),

  defineFakeRoute("get", "/me", ({ requireViewer }) => requireViewer()),

  defineFakeRoute("patch", "/me", ({ body, requireViewer }) =>
    Object.assign(requireViewer(), body),
  ),

  defineFakeRoute("post", "/me/restore", ({ requireViewer }) =>
    Object.assign(requireViewer(), { restorableUntil: null }),
  ),
];

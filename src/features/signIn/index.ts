export { useRequireSignIn } from "./useRequireSignIn";
export { useSessionExpiredState } from "./useSessionExpiredState";

export { useRequireSignIn } from "./useRequireSignIn";

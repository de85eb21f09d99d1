export { RemovalNotice } from "./RemovalNotice";
export { useSafetyMenuItems } from "./useSafetyMenuItems";

export { RemovalNotice } from "./RemovalNotice";
export { SuspensionNotice } from "./SuspensionNotice";
export { useSafetyMenuItems } from "./useSafetyMenuItems";

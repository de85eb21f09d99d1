export { NotificationsButton } from "./NotificationsButton";

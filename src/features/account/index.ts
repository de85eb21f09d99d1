export { useChangeSettings } from "./settingsSync";

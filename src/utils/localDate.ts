import { format } from "date-fns/format";

/** Returns today's date in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(): string {
  return format(new Date(), "yyyy-MM-dd");
}

import { t } from "@lingui/core/macro";
import dayjs from "dayjs";

/** `Today 14:05`, `3 Mar 14:05`, or `3 Mar 2001` for another year. */
export function formatMoment(time: number): string {
  const moment = dayjs(time);
  const clock = moment.format("HH:mm");
  if (moment.isSame(dayjs(), "day")) return t`Today ${clock}`;
  return moment.format(moment.isSame(dayjs(), "year") ? "D MMM HH:mm" : "D MMM YYYY");
}

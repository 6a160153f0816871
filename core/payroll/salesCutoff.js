import { addDays, parseTimeOfDay, resolveLocalTime } from "../common/time.js";

/** Returns the end (epoch ms) of the last clock hour that has sales in a restaurant's business day, or null. */
export const findSalesCutoff = ({ date, hourly }, { timezone, dayStart }) => {
  const firstHour = Math.floor(parseTimeOfDay(dayStart) / 60);
  // Hours are counted from midnight on `date`, so those of the following morning are 24 and above.
  for (let hour = firstHour + 23; hour >= firstHour; hour -= 1) {
    if (Number(hourly[hour % 24]) === 0) continue;
    const endHour = hour + 1;
    const endTime = `${String(endHour % 24).padStart(2, "0")}:00`;
    return resolveLocalTime(addDays(date, Math.floor(endHour / 24)), endTime, timezone).getTime();
  }
  return null;
};

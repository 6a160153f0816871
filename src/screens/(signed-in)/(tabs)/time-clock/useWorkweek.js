import { useLocalSearchParams } from "expo-router";
import { dateField } from "#core/common/fields.js";
import { getWeekStart } from "#core/common/time.js";
import { useToday } from "#src/hooks/useNow.js";
import { useRestaurant, useSession } from "#src/store/session.js";

/** Returns `{ today, currentWeekStart, linkedWeekStart }`. The last is the week of a valid `date` route parameter. */
export const useWorkweek = () => {
  const { date } = useLocalSearchParams();
  const { workweekStartDay } = useSession().organization;
  const today = useToday(useRestaurant());
  return {
    today,
    currentWeekStart: getWeekStart(today, workweekStartDay),
    linkedWeekStart: dateField.required().isValidSync(date) ? getWeekStart(date, workweekStartDay) : undefined,
  };
};

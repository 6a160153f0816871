import { useLocalSearchParams, useNavigation } from "expo-router";
import { dateField } from "#core/common/fields.js";
import { getWeekStart } from "#core/common/time.js";
import { useToday } from "#src/hooks/useNow.js";
import { useRestaurant, useSession } from "#src/store/session.js";
import { useWeek } from "./api.js";

/** The week of the route's `date` parameter (default: today) at the selected restaurant. */
export const useSelectedWeek = () => {
  const navigation = useNavigation();
  const restaurant = useRestaurant();
  const today = useToday(restaurant);
  const { date: requestedDate } = useLocalSearchParams();
  const date = dateField.required().isValidSync(requestedDate) ? requestedDate : today;
  const weekStart = getWeekStart(date, useSession().organization.workweekStartDay);
  const query = useWeek({ nodeId: restaurant.id, weekStart }, { skip: restaurant.type !== "restaurant" });
  return {
    restaurant,
    today,
    date,
    weekStart,
    query,
    selectDate: (selectedDate) => navigation.setParams({ date: selectedDate }),
  };
};

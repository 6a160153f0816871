import { useState } from "react";
import { getRecentPeriod } from "#core/common/time.js";
import { useToday } from "#src/hooks/useNow.js";

const DEFAULT_DAY_COUNT = 28;

/** Returns the report `params` of `restaurant` and the `pickerProps` that change their period. */
export const usePeriod = (restaurant) => {
  const today = useToday(restaurant);
  const [chosenPeriod, setChosenPeriod] = useState(null);
  const period = chosenPeriod ?? getRecentPeriod(today, DEFAULT_DAY_COUNT);
  return {
    params: { nodeId: restaurant.id, ...period },
    pickerProps: { today, value: period, onChange: setChosenPeriod },
  };
};

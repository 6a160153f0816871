import { useFormsOfflineData } from "./(tabs)/forms/api.js";
import { useInventoryOfflineData } from "./(tabs)/inventory/api.js";
import { useScheduleOfflineData } from "./(tabs)/schedule/api.js";
import { useTimeClockOfflineData } from "./(tabs)/time-clock/api.js";

/** Keeps the queries that offline work needs subscribed, so a screen works offline without having been opened. */
export const useOfflineData = () => {
  useInventoryOfflineData();
  useTimeClockOfflineData();
  useScheduleOfflineData();
  useFormsOfflineData();
};

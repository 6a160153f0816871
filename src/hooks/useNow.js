import { useEffect, useState } from "react";
import { getBusinessDate, MINUTE_MS } from "#core/common/time.js";

/** Returns the current timestamp and re-renders every `intervalMs`. */
export const useNow = (intervalMs = MINUTE_MS) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
};

/** Returns the current business date at `node`. */
export const useToday = (node) => getBusinessDate(useNow(), node);

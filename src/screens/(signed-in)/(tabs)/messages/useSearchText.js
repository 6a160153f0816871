import { useEffect, useState } from "react";
import { LIMITS } from "#core/common/limits.js";

const DEBOUNCE_MS = 250;

/** Returns the props of a SearchField, and `search`, its trimmed text once typing has paused. */
export const useSearchText = () => {
  const [value, setValue] = useState("");
  const [search, setSearch] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSearch(value.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return { search, fieldProps: { value, onChange: setValue, maxLength: LIMITS.nameLength } };
};

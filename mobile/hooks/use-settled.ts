import { useEffect, useState } from "react";
import { SEARCH_DELAY_MS } from "@/constants/config";

/** A value that is being typed, as it was at the last pause. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * One lasting function that calls the `callback` of the latest render. Unlike useEffectEvent it may be passed to
 * children, and it stays fresh inside a memoised component, which React 19.2's useEffectEvent does not.
 */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}

import { useEffect, useEffectEvent, useState } from "react";
import { useReconnections } from "../state/connectionStore";

/**
 * What `request` resolves to, as {value, error, reload}; `value` is null until then. It is asked for again by `reload`
 * and when the connection returns after a failure, and the old value stays meanwhile.
 */
export function useRequest(request) {
  const reconnections = useReconnections();
  const [{ value, error }, setResult] = useState({ value: null, error: null });

  const reload = () =>
    request().then(
      (fresh) => setResult({ value: fresh, error: null }),
      (failure) => setResult((result) => ({ ...result, error: failure })),
    );

  const loadIfNeeded = useEffectEvent(() => {
    if (error || value === null) reload();
  });
  useEffect(() => void loadIfNeeded(), [reconnections]);

  return { value, error, reload };
}

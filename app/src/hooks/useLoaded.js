import { useEffect, useRef, useState } from "react";
import { useReconnections } from "../state/connectionStore";

/**
 * What `load` resolves to for the current `key`, or null until then and when it fails. A null key loads nothing.
 * It loads again when the connection returns.
 */
export function useLoaded(key, load) {
  const [loaded, setLoaded] = useState(null);
  const reconnections = useReconnections();

  // Not useEffectEvent: in React 19.2 it keeps its first function inside a memo component, such as a list's row.
  const latestLoad = useRef(load);
  useEffect(() => {
    latestLoad.current = load;
  });

  useEffect(() => {
    if (key === null) return undefined;
    let wanted = true;
    latestLoad.current().then(
      (value) => wanted && setLoaded({ key, value }),
      () => {},
    );
    return () => (wanted = false);
  }, [key, reconnections]);

  return loaded?.key === key ? loaded.value : null;
}

import { startOfToday } from "date-fns/startOfToday";
import { useEffect, useState } from "react";

// One timer for midnight would not do: timers stand still while a phone sleeps.
const CHECK_INTERVAL_MS = 3000;

const today = () => startOfToday().getTime();

/** The time at which the present day began. */
export function useToday() {
  const [day, setDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDay(today()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return day;
}

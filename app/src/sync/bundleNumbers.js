import { api } from "../api/client";
import { changeWork, currentWork } from "../state/workStore";

// The phone holds numbers that no other phone gets, enough for a day of 200 bundles without a connection.
const LOWEST_RESERVE = 200;
const FULL_RESERVE = 300;

export async function topUpBundleNumbers() {
  const held = currentWork().numbers.length;
  if (held >= LOWEST_RESERVE) return;
  const { numbers } = await api.post("/account/bundle-numbers", { count: FULL_RESERVE - held });
  await changeWork({ numbers: [...currentWork().numbers, ...numbers] });
}

import { api } from "./client";

/** The stock's rows at a past ISO time. */
export const fetchPastStock = async (asOf) => (await api.get(`/stock?${new URLSearchParams({ asOf })}`)).rows;

/** The bundles that were behind one of those rows. */
export async function fetchPastBundles(asOf, { species, grade, thicknessMm }) {
  const query = new URLSearchParams({ asOf, species, grade: grade ?? "", thicknessMm });
  return (await api.get(`/stock/bundles?${query}`)).bundles;
}

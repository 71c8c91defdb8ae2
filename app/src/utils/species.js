/** Two species are the same when their keys are. */
export const speciesKey = (name) => name?.trim().toLowerCase();

/** Each species once, as it is first written. */
export function distinctSpecies(names) {
  const byKey = new Map();
  for (const name of names) if (name && !byKey.has(speciesKey(name))) byKey.set(speciesKey(name), name);
  return [...byKey.values()];
}

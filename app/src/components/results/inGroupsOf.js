/** The items in order, `size` to a group; the last group may be shorter. */
export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) => items.slice(group * size, (group + 1) * size));

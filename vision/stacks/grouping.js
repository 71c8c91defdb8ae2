// A group is {outlines, borders: Map of each group that it faces to the contacts between them}.
import { link, takeBorders } from "../joining.js";

/** (lists of outlines, contacts) -> a group for each list. */
export function groupsOf(lists, contacts) {
  const groups = lists.map((outlines) => ({ outlines: [...outlines], borders: new Map() }));
  const groupOf = new Map(groups.flatMap((group) => group.outlines.map((outline) => [outline, group])));
  for (const contact of contacts) {
    const [first, second] = [groupOf.get(contact.first), groupOf.get(contact.second)];
    if (first && second && first !== second) link(first, second, [contact]);
  }
  return groups;
}

/** (group, another) -> makes the first hold both. */
export function merge(kept, merged) {
  kept.outlines.push(...merged.outlines);
  takeBorders(kept, merged);
}

// Pieces of a board and groups of boards both grow by joining their neighbours. Each is {borders: Map of each neighbour to
// a list of what lies between them}.

/** (one, another, items) -> adds the items to the border between the two. */
export function link(first, second, items) {
  if (!first.borders.has(second)) {
    const border = [];
    first.borders.set(second, border);
    second.borders.set(first, border);
  }
  first.borders.get(second).push(...items);
}

/** (kept, joined) -> gives the first the borders of the second. */
export function takeBorders(kept, joined) {
  for (const [neighbour, items] of joined.borders) {
    neighbour.borders.delete(joined);
    if (neighbour !== kept) link(kept, neighbour, items);
  }
}

/** (things, oddsOfOne(one, its neighbour), join(kept, joined)) -> those left when all that are likely one are joined, the likeliest first. */
export function joinWhileLikely(things, oddsOfOne, join) {
  const left = new Map(things.map((thing, place) => [thing, place]));
  for (let changed = new Set(things); changed.size > 0;) {
    const pairs = [...changed].flatMap((kept) =>
      [...kept.borders.keys()]
        .filter((other) => left.has(other) && (!changed.has(other) || left.get(kept) < left.get(other)))
        .map((other) => ({ kept, other, odds: oddsOfOne(kept, other) })),
    );
    // One that has changed, or whose likeliest neighbour has, waits for the next round, when its odds are fresh.
    changed = new Set();
    for (const { kept, other } of pairs.filter(({ odds }) => odds > 0).sort((a, b) => b.odds - a.odds)) {
      if ([kept, other].every((one) => left.has(one) && !changed.has(one))) {
        join(kept, other);
        left.delete(other);
      }
      for (const one of [kept, other]) if (left.has(one)) changed.add(one);
    }
  }
  return [...left.keys()];
}

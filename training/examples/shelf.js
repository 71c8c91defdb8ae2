import { allocate, scoped, tensorOf, typeOf } from "../torch/tensor.js";

/**
 * Keeps the newest examples in the trainer's memory. Each new one takes the oldest one's place.
 * (capacity) -> {count: those stored so far, store({part: {values, shape}}), draw(random, count) -> {part: a tensor of that many}}
 */
export function createShelf(capacity) {
  const stored = {};
  const shelf = {
    count: 0,
    store(example) {
      const slot = shelf.count++ % capacity;
      for (const [part, { values, shape }] of Object.entries(example)) {
        stored[part] ??= allocate([capacity, ...shape], typeOf(values));
        scoped(() => stored[part].narrow(0, slot).set(tensorOf(values, shape)));
      }
    },
    draw(random, count) {
      const slots = tensorOf(Array.from({ length: count }, () => random.whole(0, Math.min(capacity, shelf.count) - 1)));
      return Object.fromEntries(Object.entries(stored).map(([part, all]) => [part, all.select(0, slots)]));
    },
  };
  return shelf;
}

/** (list, i) -> the i-th of a run of samples from it. The golden ratio spreads them, where a fixed stride could keep to one column. */
export const sampleOf = (list, i) => list[Math.floor(((i * 0.618034) % 1) * list.length)];

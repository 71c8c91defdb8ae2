// Muon for the kernels: each step is the momentum with its singular values made equal. The small first and last layers,
// and the biases, use Adam.
import { call, concat, optional, real, tensorOf, TYPE, zeros } from "../torch/tensor.js";

const MOMENTUM = 0.94;
const SQUARE_MOMENTUM = 0.99;
const WEIGHT_DECAY = 0.04;
const ADAM_RATE_SHARE = 0.2;
const MIN_MUON_WEIGHTS = 2000;
const NEWTON_SCHULZ = { steps: 5, a: 3.4445, b: -4.775, c: 2.0315 };

// All kernels are padded with zeros to one size, so that they go through each matrix product together. `sources` says where
// each padded value comes from, and `places` where each weight lies among them. Padding reads a zero after the last weight.
function paddedKernels({ parameters, weightCount }) {
  const kernels = parameters.filter(({ size }) => size >= MIN_MUON_WEIGHTS);
  const rows = Math.max(...kernels.map(({ shape }) => shape[0]));
  const width = Math.max(...kernels.map(({ shape, size }) => size / shape[0]));
  const sources = new Float32Array(kernels.length * rows * width).fill(weightCount);
  const [places, isKernel] = [new Float32Array(weightCount), new Float32Array(weightCount)];
  kernels.forEach(({ shape, size, offset }, kernel) => {
    const columns = size / shape[0];
    for (let i = 0; i < size; i++) {
      places[offset + i] = (kernel * rows + Math.floor(i / columns)) * width + (i % columns);
      sources[places[offset + i]] = offset + i;
    }
    isKernel.fill(1, offset, offset + size);
  });
  return {
    rows,
    width,
    sources: tensorOf(sources).as(TYPE.int64),
    places: tensorOf(places).as(TYPE.int64),
    isKernel: tensorOf(isKernel),
  };
}

// 16 bits are exact enough for this, and several times quicker.
function orthogonalised(kernels, identity) {
  const { steps, a, b, c } = NEWTON_SCHULZ;
  let wide = kernels.div(kernels.mul(kernels).sum([1, 2]).add(1e-30).map("sqrt")).as(TYPE.bfloat16);
  for (let step = 0; step < steps; step++) {
    const gram = wide.matmul(wide.permute([0, 2, 1]));
    wide = identity.mul(a).add(gram.mul(b)).add(gram.matmul(gram).mul(c)).matmul(wide);
  }
  return wide.as(TYPE.float32);
}

/** (network, the flat tensor of weights) -> step(gradient, rate), which changes them in place. */
export function createOptimiser(network, weights) {
  const { weightCount } = network;
  const { rows, width, sources, places, isKernel } = paddedKernels(network);
  const identity = tensorOf(
    Float32Array.from({ length: rows * rows }, (_, i) => i % (rows + 1) === 0),
    [1, rows, rows],
  ).as(TYPE.bfloat16);
  const [momentum, square, usualNorm] = [zeros([weightCount]), zeros([weightCount]), zeros([1])];
  let steps = 0;

  // One odd batch should not steer the next dozen steps.
  function clipped(raw) {
    const gradient = call("nan_to_num", raw, ...Array(3).fill(optional(real(0))));
    const norm = gradient.mul(gradient).sum([0]).map("sqrt").add(1e-12);
    if (steps === 1) usualNorm.set(norm);
    const allowed = norm.atMost(usualNorm.mul(1.5));
    usualNorm.set(usualNorm.toward(allowed, 0.03));
    return gradient.mul(allowed.div(norm));
  }

  return (gradient, rate) => {
    steps++;
    const slope = clipped(gradient);
    momentum.set(slope.toward(momentum, MOMENTUM));
    square.set(slope.mul(slope).toward(square, SQUARE_MOMENTUM));
    const ahead = concat([slope.toward(momentum, MOMENTUM), zeros([1])], 0);
    const byMuon = orthogonalised(ahead.select(0, sources).reshape([-1, rows, width]), identity)
      .reshape([-1])
      .select(0, places)
      .add(weights.mul(WEIGHT_DECAY));
    const spread = square.div(tensorOf([1 - SQUARE_MOMENTUM ** steps])).map("sqrt");
    const byAdam = momentum.mul(ADAM_RATE_SHARE).div(spread.add(1e-9));
    weights.set(weights.sub(byAdam.toward(byMuon, isKernel).mul(tensorOf([rate]))));
  };
}

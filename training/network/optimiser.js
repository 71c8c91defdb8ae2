// Muon for the kernels: each step is the momentum with its singular values made equal. The small first and last layers,
// and the biases, use Adam.
import { call, concat, optional, QUICK_TYPE, real, tensorOf, TYPE, zeros } from "../torch/tensor.js";

const MOMENTUM = 0.94;
const SQUARE_MOMENTUM = 0.99;
const WEIGHT_DECAY = 0.04;
const ADAM_RATE_SHARE = 0.2;
const MIN_MUON_WEIGHTS = 2000;
const NEWTON_SCHULZ = { steps: 5, a: 3.4445, b: -4.775, c: 2.0315 };

const identityOf = (rows) =>
  tensorOf(
    Float32Array.from({ length: rows * rows }, (_, i) => i % (rows + 1) === 0),
    [rows, rows],
  ).as(QUICK_TYPE);

function orthogonalised(kernel, identity) {
  const { steps, a, b, c } = NEWTON_SCHULZ;
  const scaled = kernel.div(kernel.mul(kernel).sum([0]).add(1e-30).map("sqrt"));
  let wide = scaled.as(QUICK_TYPE).reshape([identity.shape[0], -1]);
  for (let step = 0; step < steps; step++) {
    const gram = wide.matmul(wide.permute([1, 0]));
    wide = identity.mul(a).add(gram.mul(b)).add(gram.matmul(gram).mul(c)).matmul(wide);
  }
  return wide.as(TYPE.float32).reshape([-1]);
}

/** (network, the flat tensor of weights) -> step(gradient, rate), which changes them in place. */
export function createOptimiser(network, weights) {
  const { parameters, weightCount } = network;
  const identities = parameters.map(({ shape, size }) => size >= MIN_MUON_WEIGHTS && identityOf(shape[0]));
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
    const [ahead, settled] = [slope.toward(momentum, MOMENTUM), tensorOf([1 - SQUARE_MOMENTUM ** steps])];
    const changes = parameters.map(({ offset, size }, i) => {
      const own = (all) => all.narrow(0, offset, size);
      if (identities[i]) return orthogonalised(own(ahead), identities[i]).add(own(weights).mul(WEIGHT_DECAY));
      return own(momentum).mul(ADAM_RATE_SHARE).div(own(square).div(settled).map("sqrt").add(1e-9));
    });
    weights.set(weights.sub(concat(changes, 0).mul(tensorOf([rate]))));
  };
}

// Muon for the kernels: each step is the momentum with its singular values made equal. The small first and last layers,
// and the biases, use Adam.
import tf from "@tensorflow/tfjs-node";
import { kernelOp } from "./kernels.js";
import { flatArrayFor, valuesOf } from "./weights.js";

const MOMENTUM = 0.93;
const SQUARE_MOMENTUM = 0.99;
const WEIGHT_DECAY = 0.03;
const ADAM_RATE_SHARE = 0.3;
const MIN_MUON_WEIGHTS = 2000;
const NEWTON_SCHULZ = { steps: 4, a: 3.4445, b: -4.775, c: 2.0315 };

const times = (a, b) => kernelOp("MatMul", [a, b]);
const plus = (a, b) => kernelOp("AddV2", [a, b]);
const scaled = (matrix, factor) => kernelOp("Mul", [matrix, tf.scalar(factor)]);

// The iteration runs on the small Gram matrix, and its product is applied to the tall one once.
function orthogonalised(values, columns) {
  const { steps, a, b, c } = NEWTON_SCHULZ;
  const result = tf.tidy(() => {
    const tall = tf.tensor2d(values, [values.length / columns, columns]);
    let gram = kernelOp("MatMul", [tall, tall], { transpose_a: true });
    const bound = Math.sqrt(gram.dataSync().reduce((sum, value) => sum + value * value, 1e-60));
    gram = scaled(gram, 1 / bound);
    const diagonal = kernelOp("Diag", [tf.tensor1d(new Float32Array(columns).fill(a))]);
    let product;
    for (let step = 1; step <= steps; step++) {
      const factor = plus(plus(diagonal, scaled(gram, b)), scaled(times(gram, gram), c));
      product = product ? times(product, factor) : scaled(factor, 1 / Math.sqrt(bound));
      if (step < steps) gram = times(times(factor, gram), factor);
    }
    return times(tall, product);
  });
  const direction = result.dataSync();
  result.dispose();
  return direction;
}

/** (network, weights) -> step(gradient, rate), which changes the weights in place. */
export function createOptimiser(network, weights) {
  const [momenta, squares] = [flatArrayFor(network), flatArrayFor(network)];
  let [steps, usualNorm] = [0, Infinity];

  // One odd batch should not steer the next dozen steps.
  function clippingGain(gradient) {
    let sum = 0;
    for (let i = 0; i < gradient.length; i++) sum += gradient[i] * gradient[i];
    const norm = Math.min(Math.sqrt(sum), 1.5 * usualNorm);
    usualNorm = steps === 1 ? norm : 0.97 * usualNorm + 0.03 * norm;
    return norm / Math.sqrt(sum);
  }

  return (gradient, rate) => {
    steps++;
    const gain = clippingGain(gradient);
    for (let i = 0; i < weights.length; i++) momenta[i] += (1 - MOMENTUM) * (gain * gradient[i] - momenta[i]);
    for (const parameter of network.parameters) {
      const [weight, slope, momentum, square] = [weights, gradient, momenta, squares].map((flat) =>
        valuesOf(flat, parameter),
      );
      if (parameter.size >= MIN_MUON_WEIGHTS) {
        const ahead = new Float32Array(parameter.size);
        for (let i = 0; i < ahead.length; i++)
          ahead[i] = momentum[i] + (1 - MOMENTUM) * (gain * slope[i] - momentum[i]);
        const direction = orthogonalised(ahead, parameter.shape.at(-1));
        for (let i = 0; i < weight.length; i++) weight[i] -= rate * (direction[i] + WEIGHT_DECAY * weight[i]);
      } else {
        for (let i = 0; i < weight.length; i++) {
          square[i] += (1 - SQUARE_MOMENTUM) * ((gain * slope[i]) ** 2 - square[i]);
          weight[i] -=
            (rate * ADAM_RATE_SHARE * momentum[i]) / (Math.sqrt(square[i] / (1 - SQUARE_MOMENTUM ** steps)) + 1e-9);
        }
      }
    }
  };
}

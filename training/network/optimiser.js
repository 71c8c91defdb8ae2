// Muon for the kernels: each step is the momentum with its singular values made equal. The small first and last layers,
// and the biases, use Adam.
import tf from "@tensorflow/tfjs-node";
import { PARAMETERS, valuesOf, WEIGHT_COUNT } from "./weights.js";

const MOMENTUM = 0.93;
const SQUARE_MOMENTUM = 0.99;
const WEIGHT_DECAY = 0.03;
const ADAM_RATE_SHARE = 0.3;
const MIN_MUON_WEIGHTS = 2000;
const NEWTON_SCHULZ = { steps: 4, a: 3.4445, b: -4.775, c: 2.0315 };

function orthogonalised(values, columns) {
  return tf.tidy(() => {
    const { steps, a, b, c } = NEWTON_SCHULZ;
    let x = tf.tensor2d(values, [values.length / columns, columns]);
    // Scaled by the Gram matrix's norm, which bounds the largest singular value more tightly than the matrix's own.
    let gram = tf.matMul(x, x, true, false);
    const bound = Math.sqrt(gram.square().sum().dataSync()[0]) + 1e-30;
    gram = gram.div(bound);
    for (let step = 0; step < steps; step++) {
      if (step > 0) gram = tf.matMul(x, x, true, false);
      const factor = gram.mul(b).add(tf.matMul(gram, gram).mul(c)).add(tf.eye(columns).mul(a));
      x = tf.matMul(x, step === 0 ? factor.div(Math.sqrt(bound)) : factor);
    }
    return x.dataSync();
  });
}

/** (weights) -> step(gradient, rate), which changes the weights in place. */
export function createOptimiser(weights) {
  const [momenta, squares] = [new Float32Array(WEIGHT_COUNT), new Float32Array(WEIGHT_COUNT)];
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
    for (let i = 0; i < WEIGHT_COUNT; i++) momenta[i] += (1 - MOMENTUM) * (gain * gradient[i] - momenta[i]);
    for (const parameter of PARAMETERS) {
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

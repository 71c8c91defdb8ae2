import assert from "node:assert/strict";
import { describe, test } from "node:test";
import ort from "onnxruntime-node";
import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { STRIP_ROWS } from "../../vision/model/strip.js";
import { backpropagate } from "../network/backprop.js";
import { decodeWeights, encodeModel } from "../network/onnx.js";
import { randomWeights } from "../network/weights.js";
import { NETWORKS } from "../networks.js";
import { createRandom } from "../scenes/random.js";

const ROWS = { boards: 64, ends: STRIP_ROWS };

for (const network of NETWORKS) {
  describe(network.name, () => {
    const shape = [1, ROWS[network.name], 96, INPUT_CHANNELS];
    const random = createRandom(1);
    const weights = randomWeights(network, 1).map((weight) => weight + random.normal(0.01));
    const input = Float32Array.from({ length: shape.reduce((size, side) => size * side) }, () => random.normal(1));

    // The loss is half the sum of squares, so its gradient is the output itself.
    function runTrainer(withWeights) {
      let output;
      const gradient = backpropagate(network, withWeights, input, shape, (values) => (output = values));
      return { output, gradient, loss: output.reduce((sum, value) => sum + (value * value) / 2, 0) };
    }

    test("the exported model gives the trainer's output", async () => {
      const session = await ort.InferenceSession.create(encodeModel(network, weights));
      const { maps } = await session.run({ photo: new ort.Tensor("float32", input, shape) });
      const { output } = runTrainer(weights);
      assert.equal(maps.data.length, output.length);
      assert.ok(output.every((value, i) => Math.abs(value - maps.data[i]) < 1e-3));
    });

    test("training can go on from an exported model with nothing lost", () => {
      assert.deepEqual(decodeWeights(network, encodeModel(network, weights)), weights);
    });

    test("every layer's gradient agrees with a small step along it", () => {
      const { gradient, loss } = runTrainer(weights);
      for (const { name, offset, size } of network.parameters) {
        const isOwn = (i) => i >= offset && i < offset + size;
        const squaredNorm = gradient.subarray(offset, offset + size).reduce((sum, slope) => sum + slope * slope, 0);
        const expectedRise = loss / 2000;
        const stepped = weights.map((weight, i) =>
          isOwn(i) ? weight + (expectedRise * gradient[i]) / squaredNorm : weight,
        );
        assert.ok(Math.abs((runTrainer(stepped).loss - loss) / expectedRise - 1) < 0.1, name);
      }
    });
  });
}

import assert from "node:assert/strict";
import { describe, test } from "node:test";
import ort from "onnxruntime-node";
import { runNetwork } from "../network/forward.js";
import { decodeWeights, encodeModel } from "../network/onnx.js";
import { randomWeights } from "../network/weights.js";
import { NETWORKS } from "../networks.js";
import { createRandom } from "../scenes/random.js";
import { gradientOf, scoped, tensorOf, TYPE } from "../torch/tensor.js";

const ROWS = { boards: 64, ends: 48 };

for (const [networkName, network] of Object.entries(NETWORKS)) {
  describe(networkName, () => {
    const shape = [1, ROWS[networkName], 96, 3];
    const random = createRandom(1);
    const weights = randomWeights(network, 1).map((weight) => weight + random.normal(0.01));
    const pixels = Uint8Array.from({ length: shape.reduce((size, side) => size * side) }, () => random.whole(0, 255));
    const photo = tensorOf(pixels, shape).as(TYPE.float32).permute([0, 3, 1, 2]);

    function squaredOutput(tensor) {
      const maps = runNetwork(network, tensor, photo, TYPE.float32);
      return maps.mul(maps).sum([0, 1, 2, 3]);
    }

    test("the exported model gives the trainer's output", async () => {
      const session = await ort.InferenceSession.create(encodeModel(network, weights));
      const { maps } = await session.run({ photo: new ort.Tensor("uint8", pixels, shape) });
      const output = runNetwork(network, tensorOf(weights), photo, TYPE.float32).values();
      assert.equal(maps.data.length, output.length);
      assert.ok(output.every((value, i) => Math.abs(value - maps.data[i]) < 1e-3));
    });

    test("training can go on from an exported model with nothing lost", () => {
      assert.deepEqual(decodeWeights(network, encodeModel(network, weights)), weights);
    });

    test("every layer's gradient agrees with a small step along it", () => {
      const lossAt = (values) => scoped(() => squaredOutput(tensorOf(values)).values()[0]);
      const [gradient, loss] = [gradientOf(tensorOf(weights), squaredOutput).values(), lossAt(weights)];
      for (const { name, offset, size } of network.parameters) {
        const squaredNorm = gradient.subarray(offset, offset + size).reduce((sum, slope) => sum + slope * slope, 0);
        const [expectedRise, stepped] = [loss / 2000, weights.slice()];
        for (let i = offset; i < offset + size; i++) stepped[i] += (expectedRise * gradient[i]) / squaredNorm;
        assert.ok(Math.abs((lossAt(stepped) - loss) / expectedRise - 1) < 0.1, name);
      }
    });
  });
}

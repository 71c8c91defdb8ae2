import tf from "@tensorflow/tfjs-node";
import { kernelOp } from "./kernels.js";
import { flatArrayFor, valuesOf } from "./weights.js";

const shapeOf = (tensor) => tf.tensor1d(tensor.shape ?? tensor, "int32");
const sliding = (stride) => ({ strides: [1, ...stride, 1], padding: "SAME" });

// A node is {value, gradient}; `steps` gathers, in order, how each node hands its gradient back.
function recordingOps(tensors, gradients, steps, source) {
  const record = (value, handBack) => {
    const node = { value, gradient: null };
    steps.push(() => handBack(node.gradient));
    return node;
  };
  const give = (node, gradient) =>
    (node.gradient = node.gradient ? kernelOp("AddV2", [node.gradient, gradient]) : gradient);
  return {
    convolve({ name, stride }, x) {
      const kernel = tensors[`${name}.kernel`];
      const product = kernelOp("Conv2D", [x.value, kernel], sliding(stride));
      const value = kernelOp("BiasAdd", [product, tensors[`${name}.bias`]]);
      product.dispose();
      return record(value, (gradient) => {
        gradients[`${name}.bias`] = kernelOp("BiasAddGrad", [gradient]);
        gradients[`${name}.kernel`] = kernelOp(
          "Conv2DBackpropFilter",
          [x.value, shapeOf(kernel), gradient],
          sliding(stride),
        );
        if (x !== source)
          give(x, kernelOp("Conv2DBackpropInput", [shapeOf(x.value), kernel, gradient], sliding(stride)));
      });
    },
    enlarge({ name, stride, to }, x) {
      const kernel = tensors[`${name}.kernel`];
      const [batch, rows, columns] = x.value.shape;
      const value = kernelOp(
        "Conv2DBackpropInput",
        [shapeOf([batch, stride[0] * rows, stride[1] * columns, to]), kernel, x.value],
        sliding(stride),
      );
      return record(value, (gradient) => {
        gradients[`${name}.kernel`] = kernelOp(
          "Conv2DBackpropFilter",
          [gradient, shapeOf(kernel), x.value],
          sliding(stride),
        );
        give(x, kernelOp("Conv2D", [gradient, kernel], sliding(stride)));
      });
    },
    add: (a, b) =>
      record(kernelOp("AddV2", [a.value, b.value]), (gradient) => [a, b].forEach((node) => give(node, gradient))),
    relu(x) {
      const value = kernelOp("Relu", [x.value]);
      return record(value, (gradient) => give(x, kernelOp("ReluGrad", [gradient, value])));
    },
  };
}

/**
 * (network, weights, input: Float32Array, shape: [batch, rows, columns, channels], judge) -> the gradient of every weight.
 * `judge(output)` returns the loss's gradient for each value of the network's output.
 */
export function backpropagate(network, weights, input, shape, judge) {
  const flat = flatArrayFor(network);
  tf.tidy(() => {
    const tensors = Object.fromEntries(
      network.parameters.map((parameter) => [parameter.name, tf.tensor(valuesOf(weights, parameter), parameter.shape)]),
    );
    const [gradients, steps, source] = [{}, [], { value: tf.tensor(input, shape) }];
    const output = network.build(recordingOps(tensors, gradients, steps, source), source);
    output.gradient = tf.tensor(judge(output.value.dataSync()), output.value.shape);
    for (const step of steps.reverse()) step();
    for (const parameter of network.parameters) flat.set(gradients[parameter.name].dataSync(), parameter.offset);
  });
  return flat;
}

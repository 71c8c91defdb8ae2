import onnxProto from "onnx-proto";
import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { flatArrayFor, valuesOf } from "./weights.js";

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;

// For each value of a kernel in ONNX's order (last axis first, rows and columns last), its place in TensorFlow's.
function onnxOrder({ shape, size }) {
  if (shape.length === 1) return Array.from({ length: size }, (_, i) => i);
  const [rows, columns, inner, outer] = shape;
  const taps = rows * columns;
  return Array.from(
    { length: size },
    (_, i) => ((i % taps) * inner + (Math.floor(i / taps) % inner)) * outer + Math.floor(i / (taps * inner)),
  );
}

function initializerOf(weights, parameter) {
  const { name, shape } = parameter;
  const values = valuesOf(weights, parameter);
  return {
    name,
    dims: shape.length === 1 ? shape : [shape[3], shape[2], shape[0], shape[1]],
    dataType: TensorProto.DataType.FLOAT,
    rawData: Buffer.from(Float32Array.from(onnxOrder(parameter), (place) => values[place]).buffer),
  };
}

function pictureOf(name, channels) {
  const dim = [{ dimValue: 1 }, { dimParam: `${name}Rows` }, { dimParam: `${name}Columns` }, { dimValue: channels }];
  return { name, type: { tensorType: { elemType: TensorProto.DataType.FLOAT, shape: { dim } } } };
}

/** (network, weights) -> the bytes of an ONNX model from `photo` to `maps`, both with their channels last. */
export function encodeModel(network, weights) {
  const nodes = [];
  const node = (opType, input, attributes = {}, output = `value${nodes.length}`) => {
    const attribute = Object.entries(attributes).map(([name, ints]) => ({
      name,
      ints,
      type: AttributeProto.AttributeType.INTS,
    }));
    nodes.push({ opType, input, output: [output], attribute });
    return output;
  };
  const ops = {
    convolve({ name, kernel, stride }, x) {
      // TensorFlow's "same" padding: an odd pixel goes after the picture.
      const pads = [Math.floor, Math.ceil].flatMap((round) => kernel.map((side, k) => round((side - stride[k]) / 2)));
      return node("Conv", [x, `${name}.kernel`, `${name}.bias`], {
        kernel_shape: kernel,
        strides: stride,
        pads,
      });
    },
    enlarge: ({ name, kernel, stride }, x) =>
      node("ConvTranspose", [x, `${name}.kernel`], { kernel_shape: kernel, strides: stride }),
    add: (a, b) => node("Add", [a, b]),
    relu: (x) => node("Relu", [x]),
  };
  node(
    "Transpose",
    [network.build(ops, node("Transpose", ["photo"], { perm: [0, 3, 1, 2] }))],
    { perm: [0, 2, 3, 1] },
    "maps",
  );
  const graph = {
    name: network.name,
    node: nodes,
    initializer: network.parameters.map((parameter) => initializerOf(weights, parameter)),
    input: [pictureOf("photo", INPUT_CHANNELS)],
    output: [pictureOf("maps", network.channels.length)],
  };
  return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
}

/** (network, bytes from `encodeModel`) -> weights, so that training can go on from any exported model. */
export function decodeWeights(network, bytes) {
  const { initializer } = ModelProto.decode(bytes).graph;
  const weights = flatArrayFor(network);
  for (const parameter of network.parameters) {
    const stored = initializer.find(({ name }) => name === parameter.name)?.rawData;
    if (stored?.length !== 4 * parameter.size)
      throw new Error(`The model was made for another network: ${parameter.name} differs.`);
    const [from, to] = [new Float32Array(Uint8Array.from(stored).buffer), valuesOf(weights, parameter)];
    onnxOrder(parameter).forEach((place, i) => (to[place] = from[i]));
  }
  return weights;
}

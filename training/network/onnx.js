import onnxProto from "onnx-proto";
import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { OUTPUT_CHANNELS } from "../../vision/model/output.js";
import { boardNetwork } from "./architecture.js";
import { PARAMETERS, valuesOf, WEIGHT_COUNT } from "./weights.js";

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

/** (weights) -> the bytes of an ONNX model from `photo` to `maps`, both with their channels last. */
export function encodeModel(weights) {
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
      const pads = [Math.floor, Math.ceil].flatMap((round) => kernel.map((side) => round((side - stride) / 2)));
      return node("Conv", [x, `${name}.kernel`, `${name}.bias`], {
        kernel_shape: kernel,
        strides: [stride, stride],
        pads,
      });
    },
    enlarge: ({ name, kernel, stride }, x) =>
      node("ConvTranspose", [x, `${name}.kernel`], { kernel_shape: kernel, strides: [stride, stride] }),
    add: (a, b) => node("Add", [a, b]),
    relu: (x) => node("Relu", [x]),
  };
  node(
    "Transpose",
    [boardNetwork(ops, node("Transpose", ["photo"], { perm: [0, 3, 1, 2] }))],
    { perm: [0, 2, 3, 1] },
    "maps",
  );
  const graph = {
    name: "boards",
    node: nodes,
    initializer: PARAMETERS.map((parameter) => initializerOf(weights, parameter)),
    input: [pictureOf("photo", INPUT_CHANNELS)],
    output: [pictureOf("maps", OUTPUT_CHANNELS)],
  };
  return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
}

/** (bytes from `encodeModel`) -> weights, so that training can go on from any exported model. */
export function decodeWeights(bytes) {
  const { initializer } = ModelProto.decode(bytes).graph;
  const weights = new Float32Array(WEIGHT_COUNT);
  for (const parameter of PARAMETERS) {
    const stored = initializer.find(({ name }) => name === parameter.name)?.rawData;
    if (stored?.length !== 4 * parameter.size)
      throw new Error(`The model was made for another network: ${parameter.name} differs.`);
    const [from, to] = [new Float32Array(Uint8Array.from(stored).buffer), valuesOf(weights, parameter)];
    onnxOrder(parameter).forEach((place, i) => (to[place] = from[i]));
  }
  return weights;
}

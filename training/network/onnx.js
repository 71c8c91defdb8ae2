import onnxProto from "onnx-proto";
import { paddingOf } from "./layers.js";

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { FLOAT, UINT8 } = TensorProto.DataType;
const { INT, INTS, STRING } = AttributeProto.AttributeType;

function attributeOf([name, value]) {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return typeof value === "string" ? { name, type: STRING, s: Buffer.from(value) } : { name, type: INT, i: value };
}

function valueOf(name, elemType, sides) {
  const dim = sides.map((side) => (typeof side === "string" ? { dimParam: side } : { dimValue: side }));
  return { name, type: { tensorType: { elemType, shape: { dim } } } };
}

const capitalised = (name) => name[0].toUpperCase() + name.slice(1);

/** (network, weights) -> the bytes of an ONNX model from `photo` (RGB bytes, row by row) to `maps` (one after another). */
export function encodeModel({ build, parameters, outputs }, weights) {
  const [nodes, initializer] = [[], []];
  const constant = (values, dims, name = `constant${initializer.length}`) => {
    initializer.push({ name, dims, dataType: FLOAT, rawData: Buffer.from(Float32Array.from(values).buffer) });
    return name;
  };
  const node = (opType, operands, attributes = {}, output = `value${nodes.length}`) => {
    const input = operands.map((operand) => (typeof operand === "number" ? constant([operand], []) : operand));
    nodes.push({ opType, input, output: [output], attribute: Object.entries(attributes).map(attributeOf) });
    return output;
  };
  function sliding(layer) {
    const { before, after } = paddingOf(layer);
    return { kernel_shape: layer.kernel, strides: layer.stride, pads: [...before, ...after] };
  }
  const ops = {
    convolve: (layer, x) =>
      node(
        layer.enlarges ? "ConvTranspose" : "Conv",
        [x, `${layer.name}.kernel`, `${layer.name}.bias`],
        sliding(layer),
      ),
    mix: (x, rows) => node("Conv", [x, constant(rows.flat(), [rows.length, rows[0].length, 1, 1])]),
    pool: (x, side, stride) => node("AveragePool", [x], sliding({ kernel: [side, side], stride: [stride, stride] })),
    enlarge: (x, factor) => node("Resize", [x, "", constant([1, 1, factor, factor], [4])], { mode: "linear" }),
    concat: (list) => node("Concat", list, { axis: 1 }),
    map: (x, name) => node(capitalised(name), [x]),
    ...Object.fromEntries(
      ["add", "sub", "mul", "div"].map((name) => [name, (x, other) => node(capitalised(name), [x, other])]),
    ),
  };
  for (const { name, shape, offset, size } of parameters)
    constant(weights.subarray(offset, offset + size), shape, name);
  const photo = node("Cast", [node("Transpose", ["photo"], { perm: [0, 3, 1, 2] })], { to: FLOAT });
  node("Identity", [build(ops, photo)], {}, "maps");
  const graph = {
    name: "lumber",
    node: nodes,
    initializer,
    input: [valueOf("photo", UINT8, [1, "height", "width", 3])],
    output: [valueOf("maps", FLOAT, [1, outputs.length, "rows", "columns"])],
  };
  return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
}

/** (network, bytes from `encodeModel`) -> weights, so that training can go on from any exported model. */
export function decodeWeights({ parameters, weightCount }, bytes) {
  const { initializer } = ModelProto.decode(bytes).graph;
  const weights = new Float32Array(weightCount);
  for (const { name, offset, size } of parameters) {
    const stored = initializer.find((tensor) => tensor.name === name)?.rawData;
    if (stored?.length !== 4 * size) throw new Error(`The model was made for another network: ${name} differs.`);
    weights.set(new Float32Array(Uint8Array.from(stored).buffer), offset);
  }
  return weights;
}

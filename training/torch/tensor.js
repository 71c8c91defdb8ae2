import { readFileSync } from "node:fs";
import { native, ON_GPU, shapeOf } from "./library.js";

/** libtorch's numbers for the types of value. */
export const TYPE = { uint8: 0, int16: 2, int64: 4, float32: 6, bfloat16: 15 };
/** 16 bits are several times quicker where the processor has them, and many times slower where it does not. */
export const QUICK_TYPE = ON_GPU || readFileSync("/proc/cpuinfo").includes("bf16") ? TYPE.bfloat16 : TYPE.float32;
const TYPE_OF_ARRAY = {
  Uint8Array: TYPE.uint8,
  Uint8ClampedArray: TYPE.uint8,
  Int16Array: TYPE.int16,
  Float32Array: TYPE.float32,
};
const typeOf = (array) => TYPE_OF_ARRAY[array.constructor.name];
const [CPU, CUDA] = [0, 1];

/** Marks an argument of `call` that the operator's schema has as optional; null stands for none. */
export const optional = (value) => ({ encode: () => native.box(encode(value)) });
/** Marks an argument that the schema has as a float. Other numbers are whole. */
export const real = (value) => ({ encode: () => new BigUint64Array(Float64Array.of(value).buffer)[0] });

function encode(value) {
  if (value instanceof Tensor) return native.share(value.handle);
  if (!Array.isArray(value)) return value?.encode?.() ?? BigInt.asUintN(64, BigInt(value ?? 0));
  const list = native.newList(value.length);
  for (const item of value) native.push(list, encode(item));
  return list;
}

/** ("operator.overload", all the arguments of its schema) -> its first result, encoded. */
export function dispatch(operator, ...values) {
  const [name, overload = ""] = operator.split(".");
  const stack = BigUint64Array.from(values, encode);
  native.dispatch(`aten::${name}`, overload, stack);
  return stack[0];
}

/** As `dispatch`, for an operator that gives one tensor. */
export const call = (operator, ...values) => new Tensor(dispatch(operator, ...values));

let madeInScope = [];

/** (work()) -> its result. The tensors that it made are freed. */
export function scoped(work) {
  const outer = madeInScope;
  madeInScope = [];
  try {
    return work();
  } finally {
    for (const { handle } of madeInScope) native.free(handle);
    madeInScope = outer;
  }
}

function layoutOf(shape) {
  const strides = shape.map((_, axis) => shape.slice(axis + 1).reduce((size, side) => size * side, 1));
  return [shape.length, ...[shape, strides].map((sides) => BigInt64Array.from([...sides, 0], BigInt))];
}

// The tensor holds on to the array, whose memory it uses.
function wrap(array, shape) {
  const handle = native.wrap(array, ...layoutOf(shape), 0, typeOf(array), CPU, 0);
  return Object.assign(new Tensor(handle), { array });
}

// Its values are not set.
const allocate = (shape, type = TYPE.float32) =>
  new Tensor(native.allocate(...layoutOf(shape), type, ON_GPU ? CUDA : CPU, 0));

/** (shape) -> a tensor of zeros. */
export const zeros = (shape) => call("zero_", allocate(shape));

/** (shape) -> a tensor of normal noise. */
export const noise = (shape) => call("normal_", allocate(shape), real(0), real(1), null);

/** (typed array or numbers, shape) -> a tensor with a copy of them. */
export function tensorOf(values, shape = [values.length]) {
  const array = Array.isArray(values) ? new Float32Array(values) : values;
  // Without waiting for the GPU's queue: CUDA takes its own copy of unpinned memory before it returns.
  return call("copy_", allocate(shape, typeOf(array)), wrap(array, shape), true);
}

const constants = new Map();

function operand(value) {
  if (value instanceof Tensor) return value;
  if (!constants.has(value))
    constants.set(
      value,
      scoped(() => tensorOf([value], []).kept()),
    );
  return constants.get(value);
}

/** Arithmetic takes tensors, which broadcast, or constant numbers. */
export class Tensor {
  constructor(handle) {
    this.handle = handle;
    madeInScope.push(this);
  }

  get shape() {
    return shapeOf(this.handle);
  }

  /** -> this tensor, which now outlives its scope. */
  kept() {
    madeInScope.splice(madeInScope.indexOf(this), 1);
    return this;
  }

  /** -> this kept tensor, which is freed with the present scope. */
  released() {
    madeInScope.push(this);
    return this;
  }

  /** -> Float32Array */
  values() {
    const { shape } = this;
    const array = new Float32Array(shape.reduce((size, side) => size * side, 1));
    call("copy_", wrap(array, shape), call("detach", this), false);
    return array;
  }

  set(other) {
    return call("copy_", this, other, false);
  }
  add(other) {
    return new Tensor(native.subtractTimes(this.handle, operand(other).handle, -1));
  }
  sub(other) {
    return new Tensor(native.subtractTimes(this.handle, operand(other).handle, 1));
  }
  mul(other) {
    return call("mul.Tensor", this, operand(other));
  }
  div(other) {
    return call("div.Tensor", this, operand(other));
  }
  atLeast(other) {
    return call("maximum", this, operand(other));
  }
  atMost(other) {
    return call("minimum", this, operand(other));
  }
  clamp(low, high) {
    return call("clamp.Tensor", this, optional(operand(low)), optional(operand(high)));
  }
  toward(other, share) {
    return call("lerp.Tensor", this, operand(other), operand(share));
  }
  isBelow(other) {
    return call("lt.Tensor", this, operand(other));
  }
  /** For a tensor of truth values. */
  choose(ifTrue, ifFalse) {
    return call("where.self", this, operand(ifTrue), operand(ifFalse));
  }
  /** (an operator that takes nothing else, such as "abs") */
  map(operator) {
    return call(operator, this);
  }
  sum(axes) {
    return call("sum.dim_IntList", this, optional(axes), true, null);
  }
  least(axis) {
    return call("amin", this, [axis], false);
  }
  matmul(other) {
    return call("matmul", this, other);
  }
  as(type) {
    return call("to.dtype", this, type, false, false, null);
  }
  reshape(shape) {
    return call("reshape", this, shape);
  }
  permute(axes) {
    return call("permute", this, axes);
  }
  narrow(axis, start, length = 1) {
    return call("narrow", this, axis, start, length);
  }
  /** (axis, a list of indices as a tensor) */
  select(axis, indices) {
    return call("index_select", this, axis, indices.as(TYPE.int64));
  }
  /** (axis, a tensor of indices, the shape that it broadcasts to) */
  gather(axis, indices, shape) {
    return call("gather", this, axis, call("expand", indices.as(TYPE.int64), shape, false), false);
  }

  /** (sizes) -> the consecutive parts of a flat tensor. */
  split(sizes) {
    const list = dispatch("split_with_sizes", this, sizes, 0);
    const parts = sizes.map((_, i) => new Tensor(native.item(list, i)));
    native.freeList(list);
    return parts;
  }
}

/** (tensors, axis) -> them joined. */
export const concat = (tensors, axis) => call("cat", tensors, axis);

/** (weights, lossOf(weights) -> a tensor of one value) -> the loss's gradient. */
export function gradientOf(weights, lossOf) {
  const leaf = weights.map("detach");
  native.trackGradient(leaf.handle, true);
  dispatch("_backward", lossOf(leaf), [], null, null, false);
  return new Tensor(native.share(native.gradient(leaf.handle)));
}

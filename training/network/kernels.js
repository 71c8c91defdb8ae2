// tfjs wraps each operation in checks and reshapes, and builds its gradients from many small ones. Calling TensorFlow's
// own kernels is much faster.
import tf from "@tensorflow/tfjs-node";

const backend = tf.backend();
const { TF_ATTR_TYPE, TF_ATTR_INT, TF_ATTR_STRING, TF_ATTR_BOOL, TF_FLOAT } = backend.binding;

const ATTRIBUTE_TYPES = { object: TF_ATTR_INT, string: TF_ATTR_STRING, boolean: TF_ATTR_BOOL };

/** (TensorFlow's name of an operation, float tensors, {attribute: whole numbers | text | boolean}) -> a tensor. */
export function kernelOp(operation, inputs, attributes = {}) {
  const typed = Object.entries(attributes).map(([name, value]) => ({
    name,
    type: ATTRIBUTE_TYPES[typeof value],
    value,
  }));
  return backend.executeSingleOutput(operation, [{ name: "T", type: TF_ATTR_TYPE, value: TF_FLOAT }, ...typed], inputs);
}

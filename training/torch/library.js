// libtorch's C interface (torch/csrc/stable/c/shim.h, version 2.10 and later), through which any of its operators can be
// called, on the CPU or on an NVIDIA GPU.
import { existsSync } from "node:fs";
import { join } from "node:path";
import koffi from "koffi";

const FOLDER = process.env.LIBTORCH ?? join(import.meta.dirname, "../work/libtorch/lib");
const INTERFACE_VERSION = (2n << 56n) | (10n << 48n);

const load = (name) => koffi.load(join(FOLDER, `lib${name}.so`), { global: true });
load("torch_global_deps");
const [c10, torch] = [load("c10"), load("torch_cpu")];

/** Whether this libtorch is a build for CUDA. All tensors then live on the first GPU. */
export const ON_GPU = existsSync(join(FOLDER, "libtorch_cuda.so"));
if (ON_GPU) {
  load("torch_cuda");
  // Lets cuDNN time its ways of convolving, and keep the quickest.
  const context = torch.func("_ZN2at13globalContextEv", "void *", [])();
  torch.func("_ZN2at7Context17setBenchmarkCuDNNEb", "void", ["void *", "bool"])(context, true);
}

function checked(name, parameters) {
  const call = torch.func(name, "int32", parameters);
  return (...values) => {
    if (call(...values) !== 0) throw new Error(`libtorch refused ${name}(${values[0]}); its reason is printed above.`);
  };
}

// For the functions that answer through their last parameter.
function answering(name, parameters) {
  const [call, answer] = [checked(name, [...parameters, "void *"]), new BigUint64Array(1)];
  return (...values) => (call(...values, answer), answer[0]);
}

const [HANDLE, POINTER] = ["uint64", "void *"];
// From the process as a whole, so that it is the one whose memory libtorch frees.
const malloc = koffi.load(null).func("malloc", POINTER, ["size_t"]);
const dispatch = checked("torch_call_dispatcher", ["str", "str", POINTER, "uint64"]);
const gradientOf = c10.func("_ZNK3c1010TensorImpl4gradEv", HANDLE, [HANDLE]);
const wordAt = (address, index = 0) => koffi.decode(BigInt(address), 8 * index, "int64");

export const native = {
  /** (operator, overload, BigUint64Array of its arguments) -> leaves its results in their place. It frees the arguments. */
  dispatch: (name, overload, stack) => dispatch(name, overload, stack, INTERFACE_VERSION),
  share: answering("aoti_torch_new_tensor_handle", [HANDLE]),
  free: checked("aoti_torch_delete_tensor_object", [HANDLE]),
  // Dimensions, sizes, strides, then the type of value, the kind of device and its number.
  allocate: answering("aoti_torch_empty_strided", ["int64", POINTER, POINTER, "int32", "int32", "int32"]),
  wrap: answering("aoti_torch_create_tensor_from_blob", [
    POINTER,
    "int64",
    POINTER,
    POINTER,
    "int64",
    "int32",
    "int32",
    "int32",
  ]),
  // The dispatcher takes no Scalar argument, which its `add` and `sub` have.
  subtractTimes: answering("aoti_torch_aten_subtract_Tensor", [HANDLE, HANDLE, "double"]),
  pad: answering("aoti_torch_aten_pad", [HANDLE, POINTER, "int64", "str", POINTER]),
  trackGradient: checked("torch_set_requires_grad", [HANDLE, "bool"]),
  // The C interface has no call for this. A handle points to the tensor's implementation, which has one.
  gradient: (handle) => gradientOf(wordAt(handle)),
  newList: answering("torch_new_list_reserve_size", ["size_t"]),
  push: checked("torch_list_push_back", [HANDLE, "uint64"]),
  item: answering("torch_list_get_item", [HANDLE, "size_t"]),
  freeList: checked("torch_delete_list", [HANDLE]),
  /** (an encoded argument) -> the same for a parameter that is optional. */
  box(word) {
    const pointer = malloc(8);
    koffi.encode(pointer, "uint64", word);
    return koffi.address(pointer);
  },
};

const [rankOf, sizesOf] = ["dim", "sizes"].map((part) => answering(`aoti_torch_get_${part}`, [HANDLE]));

/** (handle) -> that tensor's sizes. */
export function shapeOf(handle) {
  const sizes = sizesOf(handle);
  return Array.from({ length: Number(rankOf(handle)) }, (_, i) => Number(wordAt(sizes, i)));
}

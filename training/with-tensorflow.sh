#!/usr/bin/env bash
# Runs node against the TensorFlow library from setup.sh, with one thread for each process.
here=$(cd "$(dirname "$0")" && pwd)
export LD_PRELOAD="$here/work/libtensorflow/lib/libstdc++.so.6"
export TF_CPP_MIN_LOG_LEVEL=2 TF_ENABLE_ONEDNN_OPTS=1 TF_NUM_INTRAOP_THREADS=1 TF_NUM_INTEROP_THREADS=1 OMP_NUM_THREADS=1
# Keeps freed tensors in the process, so that each step does not fault its memory in again.
export MALLOC_MMAP_THRESHOLD_=1000000000 MALLOC_TRIM_THRESHOLD_=2000000000
exec node "$@"

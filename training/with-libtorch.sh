#!/usr/bin/env bash
# Runs node with the C++ library that conda-forge's libtorch needs, unless LIBTORCH names another build.
lib="$(cd "$(dirname "$0")" && pwd)/work/libtorch/lib"
[ -n "${LIBTORCH:-}" ] || export LD_PRELOAD="$lib/libjemalloc.so.2:$lib/libstdc++.so.6"
# The trainer has a thread of its own for each core. It is much quicker on large pages that it never gives back.
export OMP_NUM_THREADS=1 MALLOC_CONF=thp:always,oversize_threshold:0,dirty_decay_ms:-1
exec node "$@"

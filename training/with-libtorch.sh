#!/usr/bin/env bash
# Runs node with the C++ library that conda-forge's libtorch needs, unless LIBTORCH names another build.
[ -n "${LIBTORCH:-}" ] || export LD_PRELOAD="$(cd "$(dirname "$0")" && pwd)/work/libtorch/lib/libstdc++.so.6"
exec node "$@"

#!/usr/bin/env bash
# Installs the trainer, with conda-forge's libtorch for the CPU.
set -euo pipefail
cd "$(dirname "$0")"
[ -d work/libtorch ] || micromamba create -y -p "$PWD/work/libtorch" -c conda-forge "libtorch=2.10.0=cpu_mkl*" libjemalloc
npm ci

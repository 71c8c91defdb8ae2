#!/usr/bin/env bash
# Installs the trainer. tfjs-node is built against conda-forge's TensorFlow, which is newer and faster than its own.
set -euo pipefail
cd "$(dirname "$0")"
library="$PWD/work/libtensorflow"
[ -d "$library" ] || micromamba create -y -p "$library" -c conda-forge "libtensorflow=2.19.1=cpu*"
npm ci --ignore-scripts
cd node_modules/@tensorflow/tfjs-node
ln -s "$library" deps
npx node-pre-gyp rebuild --build-from-source

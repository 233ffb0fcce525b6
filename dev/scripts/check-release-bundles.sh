#!/usr/bin/env bash
# Builds the iOS and Android release bundles, compiles them with hermesc, and
# fails if one contains a module from a directory that must not ship.
set -euo pipefail
cd "$(dirname "$0")/../.."

export PSALMKEY_API_URL=${PSALMKEY_API_URL:-https://api.example.org}

case $(uname) in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in ios android; do
  bundle=build/$platform/index.bundle
  mkdir -p "build/$platform"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle" \
    --sourcemap-output "$bundle.map"
  "$hermesc" -O -w -emit-binary -out "build/$platform/index.hbc" "$bundle"
  npx tsx dev/scripts/checkBundleSources.ts "$bundle.map"
done

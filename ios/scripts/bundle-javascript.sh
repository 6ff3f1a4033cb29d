#!/bin/bash
# Xcode build phase: embeds the bundle of index.js. Debug builds load from Metro instead.
set -e

export PROJECT_ROOT="$PROJECT_DIR/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
# The Metro configuration is Expo's, so Expo's CLI builds the bundle.
export CLI_PATH="$PROJECT_ROOT/node_modules/expo/bin/cli"
export BUNDLE_COMMAND=export:embed
export SOURCEMAP_FILE="$PROJECT_ROOT/build/ios/main.jsbundle.map"
mkdir -p "$(dirname "$SOURCEMAP_FILE")"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

#!/bin/sh
# Xcode's bundling phase. It runs after the .xcode.env files and sets both variables in every case, so nothing but
# TALLYCUT_DEV_STORE selects the dev store's entry point.

set -e

if [ "$TALLYCUT_DEV_STORE" != YES ]; then
  export ENTRY_FILE=index.js BUNDLE_CONFIG=metro.config.cjs
elif [ "$ACTION" = build ]; then
  export ENTRY_FILE=dev/device/index.js BUNDLE_CONFIG=dev/device/metro.config.cjs
else
  # An archive's ACTION is `install`.
  echo "error: TALLYCUT_DEV_STORE=YES needs ACTION build, not $ACTION: an archive cannot contain the dev store" >&2
  exit 1
fi

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

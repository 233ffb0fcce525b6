#!/bin/sh
# Xcode runs this after it has loaded .xcode.env and .xcode.env.local.
set -e

if [ "$CONFIGURATION" = Release ]; then
  case "$PSALMKEY_API_URL" in
    https://*) ;;
    *)
      echo "error: PSALMKEY_API_URL must start with https://, got '$PSALMKEY_API_URL'" >&2
      exit 1
      ;;
  esac
fi

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

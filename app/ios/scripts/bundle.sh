#!/bin/bash
# Bundles the JavaScript. With a Sentry account, it also uploads a release's source maps.
set -e

BUNDLE="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
[ -n "$SENTRY_AUTH_TOKEN" ] || exec "$BUNDLE"

SENTRY=$("$NODE_BINARY" --print "path.dirname(require.resolve('@sentry/react-native/package.json'))")
exec /bin/bash "$SENTRY/scripts/sentry-xcode.sh" "$BUNDLE"

#!/bin/sh
# A release that lacks one of these would install and open, and then watch nobody.
[ "$CONFIGURATION" = Release ] || exit 0

case "$SERVER_URL" in
  https://*) ;;
  *)
    echo "error: A release needs SERVER_URL with an https address in app/.env"
    exit 1
    ;;
esac

if [ -z "$LOCATION_LICENSE_IOS" ]; then
  echo "error: A release needs LOCATION_LICENSE_IOS in app/.env"
  exit 1
fi

#!/bin/sh
# Xcode build phase: copies the Firebase configuration into the app and validates a release build.
set -eu

firebase_config="$SRCROOT/GoogleService-Info.plist"

fail_build() {
  echo "error: $1" >&2
  exit 1
}

if [ "$CONFIGURATION" = Release ]; then
  public_url=$(plutil -extract publicUrl raw -o - "$SRCROOT/../app.json")
  [ "${public_url%/}" = "https://$APP_LINK_HOST" ] ||
    fail_build "publicUrl in app.json is \"$public_url\"; APP_LINK_HOST requires \"https://$APP_LINK_HOST\""
  [ -f "$firebase_config" ] || fail_build "$firebase_config does not exist"
fi

if [ -f "$firebase_config" ]; then
  ditto "$firebase_config" "$BUILT_PRODUCTS_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
fi

#!/bin/bash
# Xcode build phase: completes the built app with the values that live outside the Xcode project.
set -euo pipefail

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw "$SRCROOT/../package.json")
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$version" "$info_plist"

# Only a debug build may reach Metro and a local server over http.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$info_plist"
fi

firebase_config="$SRCROOT/GoogleService-Info.plist"
if [[ -f "$firebase_config" ]]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

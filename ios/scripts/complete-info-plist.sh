#!/bin/bash
# Xcode build phase: adds the keys that depend on settings.json or on the configuration to the
# built Info.plist.
set -euo pipefail

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
client_id=$(plutil -extract google.iosClientId raw -o - "$PROJECT_DIR/../settings.json")

# Google Sign-In requires the reversed client id as a URL scheme.
if [[ -n "$client_id" ]]; then
  url_scheme="com.googleusercontent.apps.${client_id%%.*}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" "$info_plist"
fi

# Only debug builds may use cleartext, to reach Metro and the emulators.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to your development machine.' "$info_plist"
fi

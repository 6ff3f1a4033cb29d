#!/bin/bash
# Xcode build phase: embeds GoogleService-Info.plist in release builds and uploads their dSYM.
# The file is not a project resource, so that a checkout without it still builds.
set -euo pipefail

service_plist="$PROJECT_DIR/GoogleService-Info.plist"

if [[ "$CONFIGURATION" == Debug ]]; then
  exit 0
fi
if [[ ! -f "$service_plist" ]]; then
  echo "warning: $service_plist is missing, so this build sends no crash reports"
  exit 0
fi

cp "$service_plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$service_plist"

#!/bin/sh
# The file is optional in a debug build, so it cannot be a resource of the target.
set -eu

source_path="$SRCROOT/GoogleService-Info.plist"
output_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source_path" ]; then
  cp "$source_path" "$output_path"
else
  rm -f "$output_path"
fi

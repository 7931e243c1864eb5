#!/bin/sh
# Fails a release build that lacks a required setting.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

exit_code=0
report_error() {
  echo "error: $1" >&2
  exit_code=1
}

case "${API_URL:-}" in
  https://*) ;;
  *) report_error "API_URL must start with https://, received '${API_URL:-}'. Export it in ios/.xcode.env.local." ;;
esac

if [ ! -f "$SRCROOT/GoogleService-Info.plist" ]; then
  report_error "ios/GoogleService-Info.plist is missing."
elif ! grep -q RNFBCrashlytics "$SRCROOT/Podfile.lock"; then
  report_error "Crashlytics is not linked. Run 'bundle exec pod install' again."
fi

exit "$exit_code"

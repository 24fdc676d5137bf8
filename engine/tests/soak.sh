#!/usr/bin/env bash
# Usage: soak.sh [HOURS [SEED]]
# Simulates HOURS (default 8) of random use under AddressSanitizer and UndefinedBehaviorSanitizer.
set -euo pipefail
source "$(dirname "$0")/build.sh"

build_targets address soak
"$build_root/address/tests/soak" "${1:-8}" "${2:-1}"

#!/usr/bin/env bash
# Usage: run.sh [address|thread|realtime|aarch64]...
# Builds and runs the C++ tests in the given configurations, or in all four.
set -euo pipefail
source "$(dirname "$0")/build.sh"

(($# > 0)) || set -- address thread realtime aarch64

for configuration in "$@"; do
  emulator=
  case $configuration in
    address) programs=(unit_tests host_tests stress_tests memory_tests) ;;
    thread | realtime) programs=(stress_tests) ;;
    aarch64) programs=(unit_tests host_tests stress_tests) emulator=qemu-aarch64 ;;
    *)
      echo "Unknown configuration \"$configuration\"; expected address, thread, realtime or aarch64" >&2
      exit 1
      ;;
  esac

  echo "== $configuration: building"
  build_targets "$configuration" "${programs[@]}"
  for program in "${programs[@]}"; do
    echo "== $configuration: $program"
    $emulator "$build_root/$configuration/tests/$program" --no-intro
  done
done

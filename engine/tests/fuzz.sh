#!/usr/bin/env bash
# Usage: fuzz.sh [SECONDS]
# Runs the host state, bank, MIDI parser and MIDI device fuzzers
# in parallel, each for SECONDS (default 15).
set -euo pipefail
source "$(dirname "$0")/build.sh"

duration_seconds=${1:-15}
if [[ ! $duration_seconds =~ ^[1-9][0-9]*$ ]]; then
  echo "SECONDS must be a positive integer, but is \"$duration_seconds\"" >&2
  exit 1
fi

run_fuzzer() {
  local name=$1 seed_directory=$tests_directory/fixtures/$2
  local output_directory=$build_root/fuzzer/$name
  mkdir -p "$output_directory/corpus"
  if "$build_root/fuzzer/tests/${name}_fuzzer" -max_total_time="$duration_seconds" -timeout=60 \
    -artifact_prefix="$output_directory/" "$output_directory/corpus" \
    "$seed_directory" 2>"$output_directory/log.txt"; then
    echo "$name: $(tail -n 1 "$output_directory/log.txt")"
  else
    echo "$name: failed" >&2
    tail -n 50 "$output_directory/log.txt" >&2
    return 1
  fi
}

build_targets fuzzer state_fuzzer bank_fuzzer midi_fuzzer device_fuzzer

process_ids=()
for name in state bank midi device; do
  # The device fuzzer starts from the MIDI fixtures.
  run_fuzzer "$name" "${name/device/midi}" &
  process_ids+=($!)
done

exit_status=0
for process_id in "${process_ids[@]}"; do
  wait "$process_id" || exit_status=1
done
exit "$exit_status"

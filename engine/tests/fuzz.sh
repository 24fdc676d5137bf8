#!/usr/bin/env bash
# Usage: fuzz.sh [SECONDS]
# Runs the host state, bank and MIDI fuzzers in parallel, each for SECONDS (default 15).
set -euo pipefail
source "$(dirname "$0")/build.sh"

duration_seconds=${1:-15}
if [[ ! $duration_seconds =~ ^[1-9][0-9]*$ ]]; then
  echo "SECONDS must be a positive integer, but is \"$duration_seconds\"" >&2
  exit 1
fi

run_fuzzer() {
  local format=$1
  local output_directory=$build_root/fuzzer/$format
  mkdir -p "$output_directory/corpus"
  if "$build_root/fuzzer/tests/${format}_fuzzer" -max_total_time="$duration_seconds" -timeout=60 \
    -artifact_prefix="$output_directory/" "$output_directory/corpus" \
    "$tests_directory/fixtures/$format" 2>"$output_directory/log.txt"; then
    echo "$format: $(tail -n 1 "$output_directory/log.txt")"
  else
    echo "$format: failed" >&2
    tail -n 50 "$output_directory/log.txt" >&2
    return 1
  fi
}

build_targets fuzzer state_fuzzer bank_fuzzer midi_fuzzer

process_ids=()
for format in state bank midi; do
  run_fuzzer "$format" &
  process_ids+=($!)
done

exit_status=0
for process_id in "${process_ids[@]}"; do
  wait "$process_id" || exit_status=1
done
exit "$exit_status"

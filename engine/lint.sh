#!/usr/bin/env bash
# Checks the formatting of all engine sources, tests included, and runs clang-tidy on them.
set -euo pipefail
cd "$(dirname "$0")"

find . \( -name '*.h' -o -name '*.cpp' \) -print0 | xargs -0 clang-format-22 --dry-run --Werror

# The JSI binding needs generated headers, so `npm run check:platforms` compiles it instead.
find . -name '*.cpp' -not -path './bindings/jsi/*' -print0 |
  xargs -0 -P "$(nproc)" -I {} clang-tidy-22 --quiet {} -- -std=c++20 -Wall -Wextra -I. \
    '-DGATEFOLD_FIXTURE_DIRECTORY="tests/fixtures"'

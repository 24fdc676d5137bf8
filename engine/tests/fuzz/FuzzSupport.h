#pragma once

#include <cstdio>
#include <cstdlib>

#include "format/ByteReader.h"
#include "tests/support/TestHost.h"

namespace gatefold::test {

inline void requireCondition(bool condition, const char* message) {
  if (condition) return;
  std::fprintf(stderr, "%s\n", message);
  std::abort();
}

inline std::vector<std::uint32_t> readWords(std::span<const std::uint8_t> bytes) {
  ByteReader reader(bytes);
  std::vector<std::uint32_t> words(bytes.size() / sizeof(std::uint32_t));
  for (std::uint32_t& word : words) word = reader.readUint32();
  return words;
}

// Whatever an engine has accepted must be safe to render, save and restore.
inline void requireUsableEngine(TestHost& host) {
  constexpr double kSinePeak = 0.500001;
  requireCondition(measurePeak(host.renderBlock(512)) <= kSinePeak,
                   "The output has a NaN or an overshoot");
  requireCondition(decodeHostState(host.engine.saveState()).has_value(),
                   "The saved state does not decode");
}

}  // namespace gatefold::test

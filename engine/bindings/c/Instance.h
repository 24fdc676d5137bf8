#pragma once

#include <cstddef>
#include <cstdint>
#include <vector>

#include "host/Engine.h"

namespace gatefold::c_binding {

// What a handle of the C binding points to. dev/engine/engineExports.ts declares the exports.
struct Instance {
  Engine engine;
  // The latest string or buffer result. Its export returns the length, and `getResultData` the
  // address.
  std::vector<std::uint8_t> result;

  template <typename Bytes>
  std::size_t storeResult(const Bytes& bytes) {
    result.assign(bytes.begin(), bytes.end());
    return result.size();
  }
};

}  // namespace gatefold::c_binding

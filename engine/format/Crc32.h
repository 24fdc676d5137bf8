#pragma once

#include <cstdint>
#include <span>

namespace gatefold {

// The CRC-32 of zlib and PNG.
std::uint32_t computeCrc32(std::span<const std::uint8_t> bytes);

}  // namespace gatefold

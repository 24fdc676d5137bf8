#pragma once

#include <cstdint>

namespace gatefold {

// The kind of message that MIDI Learn captures next.
enum class LearnMode : std::uint8_t { off, note, controller };

}  // namespace gatefold

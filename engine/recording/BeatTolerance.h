#pragma once

namespace gatefold {

// Elapsed-beat times closer than this differ by rounding error only. It is less than one frame at
// 20 BPM and 192 kHz.
inline constexpr double kElapsedBeatsTolerance = 1e-6;

}  // namespace gatefold

#pragma once

#include <cstdint>

#include "dsp/Envelope.h"
#include "dsp/ReadHead.h"

namespace gatefold {

inline constexpr std::uint64_t kDryVoiceId = 0;

// What should sound from the current frame until the next control update. The control code states
// it without regard to clicks; the mixer fades wherever it differs from what is sounding.
struct VoiceTarget {
  // Unique to each engage, or kDryVoiceId for the unprocessed input.
  std::uint64_t voiceId = kDryVoiceId;
  int fadeFrames = 1;
  ReadHead head;
  int headFadeFrames = 1;
  Envelope envelope;
  double depth = 0;
  double depthSlope = 0;  // Per frame.
  double mix = 1;
};

}  // namespace gatefold

#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

#include "dsp/Segment.h"

namespace gatefold {

struct EnvelopeShape {
  double rise = 0.5;    // The phase of the peak.
  double exponent = 1;  // 1/8 to 8.

  static EnvelopeShape fromSettings(double riseFall, double curve) {
    return {std::clamp(riseFall, 0.01, 0.99), std::exp2(curve * 3)};
  }

  bool operator==(const EnvelopeShape&) const = default;
};

// The repeating envelope ramp^exponent, where the ramp goes from 0 to 1 and back once per cycle.
struct Envelope {
  EnvelopeShape shape;
  Frame anchorFrame = 0;
  double anchorPhase = 0;
  double phaseIncrement = 1;  // Per frame; positive.
  // Differs from its predecessor's if the phase does not continue it.
  std::uint32_t phaseStepCount = 0;

  void render(Segment segment, SegmentBuffer& levels) const;
};

}  // namespace gatefold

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

// A phase that advances at a constant speed and wraps at 1.
struct PhaseRamp {
  Frame anchorFrame = 0;
  double anchorPhase = 0;
  double increment = 1;  // Per frame; positive.
  // Differs from its predecessor's if the phase does not continue it.
  std::uint32_t stepCount = 0;
};

// The repeating envelope ramp^exponent, where the ramp goes from 0 to 1 and back once per cycle.
//
// The ramp is linear in time, so over a span the envelope equals its Taylor polynomial about the
// span's center, and one std::pow serves the whole span.
class Envelope {
 public:
  Envelope() = default;
  Envelope(EnvelopeShape shape, PhaseRamp phase) : shape_(shape), phase_(phase) {}

  const EnvelopeShape& getShape() const { return shape_; }
  const PhaseRamp& getPhase() const { return phase_; }
  // Writes 1 minus the envelope. Segments must be consecutive.
  void renderAttenuation(Segment segment, SegmentBuffer& output);

 private:
  static constexpr std::size_t kTermCount = 7;

  void beginSpan(Frame frame);

  EnvelopeShape shape_;
  PhaseRamp phase_;
  Frame spanStartFrame_ = 0;
  Frame spanEndFrame_ = 0;
  // The polynomial's variable goes from -1 to 1 over the span, so no coefficient underflows.
  float variableStep_ = 0;
  std::array<float, kTermCount> coefficients_{};
};

}  // namespace gatefold

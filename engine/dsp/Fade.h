#pragma once

#include "dsp/Segment.h"

namespace gatefold {

// The length of a crossfade or a glide.
inline int getFullFadeFrames(double sampleRate) {
  constexpr double kFadesPerSecond = 200;  // 5 ms.
  return static_cast<int>(sampleRate / kFadesPerSecond);
}

// A raised-cosine fade-in: its weight is 0 on `startFrame` and 1 from the end frame on.
struct Fade {
  Frame startFrame = 0;
  int frameCount = 0;

  Frame getEndFrame() const { return startFrame + frameCount; }
  void renderWeights(Segment segment, SegmentBuffer& weights) const;
};

// output = from + (to - from) * weights. `output` may be `from`.
void crossfade(const float* from, const float* to, const SegmentBuffer& weights, int frameCount,
               float* output);

}  // namespace gatefold

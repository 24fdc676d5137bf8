#include "dsp/Fade.h"

#include <numbers>

namespace gatefold {
namespace {

constexpr float kHalfPi = std::numbers::pi_v<float> / 2;

// Taylor series of sin(a) / (2a) in a^2. Within a quarter turn, the weight is off by under 2e-6.
constexpr std::array<float, 5> kHalfSineSeries = {0.5F, -0.5F / 6, 0.5F / 120, -0.5F / 5040,
                                                  0.5F / 362880};

}  // namespace

void Fade::renderWeights(Segment segment, SegmentBuffer& weights) const {
  const float anglePerFrame = 2 * kHalfPi / static_cast<float>(frameCount);
  FloatVector elapsedFrames = kLaneIndices + static_cast<float>(segment.startFrame - startFrame);
  for (int i = 0; i < segment.frameCount; i += kLaneCount) {
    const FloatVector angle =
        getMinimum(broadcast(kHalfPi), elapsedFrames * anglePerFrame - kHalfPi);
    const FloatVector weight = 0.5F + angle * evaluatePolynomial(kHalfSineSeries, angle * angle);
    storeVector(&weights[i], clampToUnitRange(weight));
    elapsedFrames += float{kLaneCount};
  }
}

void crossfade(const float* from, const float* to, const SegmentBuffer& weights, int frameCount,
               float* output) {
  for (int i = 0; i < frameCount; i += kLaneCount) {
    const FloatVector outgoing = loadVector(from + i);
    storeVector(output + i, outgoing + (loadVector(to + i) - outgoing) * loadVector(&weights[i]));
  }
}

}  // namespace gatefold

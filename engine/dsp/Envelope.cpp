#include "dsp/Envelope.h"

namespace gatefold {
namespace {

// With these limits, the polynomial is within 1e-5 for every exponent from 1/8 to 8.
constexpr double kMaxSpanWidth = 0.2;
// The ramp's largest value in a span over its smallest. Spans shrink towards the singularity at 0.
constexpr double kMaxSpanRatio = 2;

// A lower level is inaudible, and its coefficients could be denormal.
constexpr float kMinLevel = 1e-12F;

}  // namespace

void Envelope::renderAttenuation(Segment segment, SegmentBuffer& output) {
  // The last span can end inside the last vector, whose other lanes must still be numbers.
  storeVector(&output[segment.frameCount], FloatVector{});
  for (int index = 0; index < segment.frameCount;) {
    const Frame frame = segment.startFrame + index;
    if (frame >= spanEndFrame_) beginSpan(frame);
    const auto count =
        static_cast<int>(std::min<Frame>(segment.frameCount - index, spanEndFrame_ - frame));
    const float firstVariable = static_cast<float>(frame - spanStartFrame_) * variableStep_ - 1;
    fillPolynomial(coefficients_, firstVariable, variableStep_, count, &output[index]);
    index += count;
  }
}

void Envelope::beginSpan(Frame frame) {
  const double cycles =
      phase_.anchorPhase + static_cast<double>(frame - phase_.anchorFrame) * phase_.increment;
  const double phase = cycles - std::floor(cycles);
  const bool isRising = phase < shape_.rise;
  const double phasePerRamp = isRising ? shape_.rise : shape_.rise - 1;
  const double firstRamp = (isRising ? phase : phase - 1) / phasePerRamp;
  const double width = isRising ? std::min(firstRamp * (kMaxSpanRatio - 1), 1 - firstRamp)
                                : firstRamp * (1 - 1 / kMaxSpanRatio);
  const double framesPerRamp = std::abs(phasePerRamp) / phase_.increment;
  const auto stepCount = static_cast<Frame>(std::min(width, kMaxSpanWidth) * framesPerRamp);
  const double halfWidth = static_cast<double>(stepCount) * (phase_.increment / phasePerRamp / 2);
  const double centerRamp = firstRamp + halfWidth;
  spanStartFrame_ = frame;
  spanEndFrame_ = frame + stepCount + 1;
  variableStep_ = stepCount > 0 ? 2 / static_cast<float>(stepCount) : 0;

  const auto exponent = static_cast<float>(shape_.exponent);
  const auto relativeHalfWidth = static_cast<float>(stepCount > 0 ? halfWidth / centerRamp : 0);
  const float centerLevel = std::max(std::pow(static_cast<float>(centerRamp), exponent), kMinLevel);
  float binomialTerm = 1;
  for (std::size_t n = 0; n < kTermCount; ++n) {
    coefficients_[n] = -centerLevel * binomialTerm;
    const auto order = static_cast<float>(n);
    binomialTerm *= relativeHalfWidth * (exponent - order) * (1 / (order + 1));
  }
  coefficients_[0] += 1;
}

}  // namespace gatefold

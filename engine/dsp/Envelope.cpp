#include "dsp/Envelope.h"

namespace gatefold {
namespace {

// The ramp is linear in time, so over a short span ramp^exponent equals its Taylor polynomial about
// the span's center, and one std::pow serves the whole span. With these widths, six terms keep the
// error under 2e-6 for every exponent from 1/8 to 8.
constexpr std::size_t kTermCount = 6;
constexpr double kMaxSpanWidth = 0.1;
// The ramp's largest value in a span over its smallest. Spans shrink towards the singularity at 0.
constexpr double kMaxSpanRatio = 1.5;

void renderSpan(double firstRamp, double rampStep, double exponent, int count, float* levels) {
  const double centerIndex = (count - 1) / 2.0;
  const double centerRamp = firstRamp + rampStep * centerIndex;
  const double relativeStep = count > 1 ? rampStep / centerRamp : 0;
  const double centerLevel = std::pow(centerRamp, exponent);
  std::array<float, kTermCount> coefficients;
  double binomialTerm = 1;
  for (std::size_t n = 0; n < kTermCount; ++n) {
    coefficients[n] = static_cast<float>(centerLevel * binomialTerm);
    const auto order = static_cast<double>(n);
    binomialTerm *= relativeStep * (exponent - order) * (1 / (order + 1));
  }
  fillPolynomial(coefficients, static_cast<float>(-centerIndex), count, levels);
}

// Renders `count` frames of one rise or one fall.
void renderSlope(double firstRamp, double rampStep, double exponent, int count, float* levels) {
  const double relativeWidth = rampStep > 0 ? kMaxSpanRatio - 1 : 1 - 1 / kMaxSpanRatio;
  const double framesPerUnit = 1 / std::abs(rampStep);
  for (int index = 0; index < count;) {
    const double ramp = std::max(0.0, firstRamp + rampStep * index);
    const double maxFrames = 1 + std::min(kMaxSpanWidth, ramp * relativeWidth) * framesPerUnit;
    const auto spanCount = static_cast<int>(std::min<double>(count - index, maxFrames));
    renderSpan(ramp, rampStep, exponent, spanCount, levels + index);
    index += spanCount;
  }
}

}  // namespace

void Envelope::render(Segment segment, SegmentBuffer& levels) const {
  const int count = roundUpToVectors(segment.frameCount);
  for (int index = 0; index < count;) {
    const auto elapsedFrames = static_cast<double>(segment.startFrame + index - anchorFrame);
    const double cycles = anchorPhase + elapsedFrames * phaseIncrement;
    const double phase = cycles - std::floor(cycles);
    const bool isRising = phase < shape.rise;
    const double rampPerPhase = 1 / (isRising ? shape.rise : shape.rise - 1);
    const double ramp = (isRising ? phase : phase - 1) * rampPerPhase;
    const double framesToCorner = ((isRising ? shape.rise : 1) - phase) / phaseIncrement;
    const auto slopeCount = static_cast<int>(std::min<double>(count - index, framesToCorner + 1));
    renderSlope(ramp, phaseIncrement * rampPerPhase, shape.exponent, slopeCount, &levels[index]);
    index += slopeCount;
  }
}

}  // namespace gatefold

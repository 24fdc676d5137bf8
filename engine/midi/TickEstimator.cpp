#include "midi/TickEstimator.h"

#include <algorithm>
#include <cmath>
#include <limits>

namespace gatefold {
namespace {

constexpr int kMinTickCount = 6;
constexpr int kShortestWindowSize = 12;
constexpr int kJitterWindowSize = 96;
constexpr double kMinJitterSeconds = 0.0001;
constexpr double kToleranceInStandardDeviations = 4;

}  // namespace

void TickEstimator::addTick(double timeSeconds) {
  latestIndex_ = (latestIndex_ + 1) % kCapacity;
  tickSeconds_[latestIndex_] = timeSeconds;
  tickCount_ = std::min(tickCount_ + 1, kCapacity);
}

std::optional<TickEstimate> TickEstimator::computeEstimate() const {
  if (tickCount_ < kMinTickCount) return std::nullopt;

  const double toleranceSeconds = computeToleranceSeconds();
  double lowerBound = -std::numeric_limits<double>::infinity();
  double upperBound = std::numeric_limits<double>::infinity();
  TickEstimate estimate;
  int windowSize = 0;
  while (windowSize < tickCount_) {
    windowSize = std::min(std::max(2 * windowSize, kShortestWindowSize), tickCount_);
    const TickEstimate candidate = fitLine(windowSize);
    // The end point of a line through n samples has 2 / sqrt(n) times the error of one sample.
    const double margin = toleranceSeconds * 2 / std::sqrt(windowSize);
    lowerBound = std::max(lowerBound, candidate.latestTickSeconds - margin);
    upperBound = std::min(upperBound, candidate.latestTickSeconds + margin);
    if (lowerBound > upperBound) break;
    estimate = candidate;
  }
  return estimate;
}

double TickEstimator::computeToleranceSeconds() const {
  // The short window reacts to one delayed tick, which must not be taken for a tempo change.
  return kToleranceInStandardDeviations *
         std::max({kMinJitterSeconds, measureJitterSeconds(kShortestWindowSize),
                   measureJitterSeconds(kJitterWindowSize)});
}

double TickEstimator::getTickSeconds(int age) const {
  const int index = latestIndex_ - age;
  return tickSeconds_[index < 0 ? index + kCapacity : index];
}

// Returns a standard deviation. Second differences do not depend on the tempo, and their variance
// is 6 times the jitter's.
double TickEstimator::measureJitterSeconds(int windowSize) const {
  const int differenceCount = std::min(windowSize, tickCount_) - 2;
  if (differenceCount <= 0) return 0;
  double sumOfSquares = 0;
  for (int age = 0; age < differenceCount; ++age) {
    const double difference =
        getTickSeconds(age) - 2 * getTickSeconds(age + 1) + getTickSeconds(age + 2);
    sumOfSquares += difference * difference;
  }
  return std::sqrt(sumOfSquares / (6 * differenceCount));
}

TickEstimate TickEstimator::fitLine(int windowSize) const {
  const double originSeconds = getTickSeconds(0);
  const double meanAge = (windowSize - 1) / 2.0;
  double offsetSum = 0;
  double crossProductSum = 0;
  for (int age = 0; age < windowSize; ++age) {
    const double offset = getTickSeconds(age) - originSeconds;
    offsetSum += offset;
    crossProductSum += (meanAge - age) * offset;
  }
  const double ageSumOfSquares = windowSize * (windowSize * windowSize - 1) / 12.0;
  const double periodSeconds = crossProductSum / ageSumOfSquares;
  return {originSeconds + offsetSum / windowSize + meanAge * periodSeconds, periodSeconds};
}

}  // namespace gatefold

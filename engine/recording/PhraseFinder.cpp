#include "recording/PhraseFinder.h"

#include <algorithm>
#include <cmath>

#include "recording/BeatTolerance.h"

namespace gatefold {
namespace {

constexpr double kBarBeats = kBeatsPerRecordingBar;
constexpr int kMaxBarCount = kMaxRecordingBeats / kBeatsPerRecordingBar;

// A lift on the bar's first line and a touch-down on its last line do not count.
bool isBarTouched(std::span<const GestureSample> samples, double barStartBeats) {
  const auto findFirstAfter = [samples](double beats) {
    return std::partition_point(
        samples.begin(), samples.end(),
        [beats](const GestureSample& sample) { return sample.beats <= beats; });
  };
  auto first = findFirstAfter(barStartBeats - kElapsedBeatsTolerance);
  // With no sample on the line, the preceding one is the state at the start of the bar.
  const bool hasSampleOnLine = first != findFirstAfter(barStartBeats + kElapsedBeatsTolerance);
  if (!hasSampleOnLine && first != samples.begin()) --first;
  const auto last = findFirstAfter(barStartBeats + kBarBeats - kElapsedBeatsTolerance);
  return std::any_of(first, last, [](const GestureSample& sample) { return sample.isTouching; });
}

}  // namespace

std::optional<BeatRange> findLastPhrase(std::span<const GestureSample> samples, double currentBeats,
                                        double barLineBeats) {
  const double begunBarCount =
      std::ceil((currentBeats - barLineBeats - kElapsedBeatsTolerance) / kBarBeats);
  const double endBeats = barLineBeats + begunBarCount * kBarBeats;

  BeatRange phrase;
  for (int barOffset = 1; barOffset <= kMaxBarCount; ++barOffset) {
    const double barStartBeats = endBeats - barOffset * kBarBeats;
    if (isBarTouched(samples, barStartBeats)) {
      phrase = {barStartBeats, phrase.durationBeats + kBarBeats};
    } else if (phrase.durationBeats > 0) {
      break;
    }
  }
  if (phrase.durationBeats == 0) return std::nullopt;
  return phrase;
}

}  // namespace gatefold

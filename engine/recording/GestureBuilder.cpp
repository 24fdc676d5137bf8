#include "recording/GestureBuilder.h"

#include <algorithm>
#include <cmath>
#include <vector>

#include "recording/BeatTolerance.h"
#include "recording/GestureEdges.h"
#include "recording/GestureThinner.h"

namespace gatefold {
namespace {

// A position that lasts this long is a hold; a shorter one is a step of a continuous move.
constexpr double kMinHoldSeconds = 0.05;
// The lines of every division are multiples of 1/48 beat.
constexpr double kLinesPerBeat = 48;

int getLengthBeats(double durationBeats) {
  const double barCount =
      std::floor((durationBeats + 3 + kElapsedBeatsTolerance) / kBeatsPerRecordingBar);
  return static_cast<int>(std::clamp<double>(barCount * kBeatsPerRecordingBar,
                                             kBeatsPerRecordingBar, kMaxRecordingBeats));
}

// Removes rounding error from a time that is on a line, where any lateness would cost a division.
double snapToLine(double beats) {
  const double lineBeats = std::round(beats * kLinesPerBeat) / kLinesPerBeat;
  return std::abs(beats - lineBeats) < kElapsedBeatsTolerance ? lineBeats : beats;
}

// A lift and a touch-down on one beat are both kept: they are a new engage, or a tap.
bool isSupersededBy(const GestureSample& previous, const GestureSample& current) {
  return current.beats == previous.beats &&
         (current.beats == 0 || current.isTouching == previous.isTouching);
}

// Returns the state at beat 0 and each later change, with beats counted from `startBeats`.
std::vector<GestureSample> extractChanges(std::span<const GestureSample> samples, double startBeats,
                                          double durationBeats, int lengthBeats) {
  std::vector<GestureSample> changes = {{.x = 0.5, .y = 0.5, .isTouching = false}};
  for (GestureSample sample : samples) {
    sample.beats = std::max(changes.back().beats, snapToLine(sample.beats - startBeats));
    if (sample.beats >= lengthBeats || sample.beats > durationBeats + kElapsedBeatsTolerance) break;
    if (isSupersededBy(changes.back(), sample)) changes.pop_back();
    if (changes.empty() || !isSameState(changes.back(), sample)) changes.push_back(sample);
  }
  return changes;
}

// No sample gives the time of beat 0, so it is extrapolated at the tempo of the first changes.
double estimateStartSeconds(std::span<const GestureSample> changes) {
  if (changes.size() < 2) return 0;
  const GestureSample& first = changes[1];
  std::size_t index = 1;
  while (index + 1 < changes.size() && changes[index].beats < first.beats + 1) ++index;
  // Changes on a single beat give no tempo; they count as the end of a hold.
  if (changes[index].beats == first.beats) return first.seconds - kMinHoldSeconds * 2;

  const double secondsPerBeat =
      (changes[index].seconds - first.seconds) / (changes[index].beats - first.beats);
  return first.seconds - first.beats * secondsPerBeat;
}

std::vector<PointCandidate> listCandidates(std::span<const GestureSample> changes) {
  std::vector<PointCandidate> candidates = {{changes.front(), true}};
  for (std::size_t index = 1; index < changes.size(); ++index) {
    const GestureSample& previous = changes[index - 1];
    const GestureSample& current = changes[index];
    const bool isEdge = isGestureEdge(previous, current);
    const bool isHoldEnd = current.seconds - previous.seconds >= kMinHoldSeconds;
    // Playback interpolates between touching points only; repeating the old position prevents it.
    if (previous.isTouching && current.isTouching && (isEdge || isHoldEnd)) {
      candidates.push_back(
          {{current.beats, current.seconds, previous.x, previous.y, true}, isEdge});
    }
    candidates.push_back({current, isEdge});
  }
  return candidates;
}

}  // namespace

Gesture buildGesture(std::span<const GestureSample> samples, double startBeats,
                     double durationBeats, BeatMode beatMode) {
  const int lengthBeats = getLengthBeats(durationBeats);
  std::vector<GestureSample> changes =
      extractChanges(samples, startBeats, durationBeats, lengthBeats);
  changes.front().seconds = estimateStartSeconds(changes);
  changes = limitEdgeRate(changes, lengthBeats);
  return {lengthBeats, beatMode, thinPoints(listCandidates(changes))};
}

}  // namespace gatefold

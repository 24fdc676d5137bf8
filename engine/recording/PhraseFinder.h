#pragma once

#include <optional>
#include <span>

#include "recording/Recording.h"

namespace gatefold {

// In elapsed beats.
struct BeatRange {
  double startBeats = 0;
  double durationBeats = 0;

  bool operator==(const BeatRange&) const = default;
};

// Returns the latest sequence of consecutive touched 4-beat bars within the last 16, or nullopt if
// none is touched. The unfinished bar at `currentBeats` counts as a whole bar. `samples` is sorted,
// and `barLineBeats` is the time of the latest bar line.
std::optional<BeatRange> findLastPhrase(std::span<const GestureSample> samples, double currentBeats,
                                        double barLineBeats);

}  // namespace gatefold

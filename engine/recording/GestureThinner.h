#pragma once

#include <span>
#include <vector>

#include "recording/Recording.h"

namespace gatefold {

struct PointCandidate {
  GestureSample sample;
  bool isRequired = false;
};

// Returns the required candidates and, within the point limits, the others that matter most to the
// shape of the path. The first candidate must be required, and the required ones must fit the
// limits.
std::vector<RecordingPoint> thinPoints(std::span<const PointCandidate> candidates);

}  // namespace gatefold

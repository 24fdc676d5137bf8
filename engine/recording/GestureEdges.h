#pragma once

#include <span>
#include <vector>

#include "recording/Recording.h"

namespace gatefold {

// True if the change is a touch-down, a lift, or a crossing of a zone edge or of kReverseThreshold.
bool isGestureEdge(const GestureSample& previous, const GestureSample& current);

// Returns `samples` without as many of the shortest segments (the samples from one edge to the
// next) as the point limits require. The state before a removed segment lasts through it, and a
// state that follows a burst keeps its time. `samples` begins at beat 0 and ends before
// `lengthBeats`.
std::vector<GestureSample> limitEdgeRate(std::span<const GestureSample> samples,
                                         double lengthBeats);

}  // namespace gatefold

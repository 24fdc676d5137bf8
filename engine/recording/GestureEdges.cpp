#include "recording/GestureEdges.h"

#include <algorithm>
#include <numeric>
#include <utility>

#include "control/PadGeometry.h"
#include "recording/PointRateLimiter.h"

namespace gatefold {
namespace {

struct EdgeSegment {
  std::span<const GestureSample> samples;
  double durationBeats = 0;
  bool isKept = false;

  bool isTouching() const { return samples.front().isTouching; }
};

std::vector<EdgeSegment> splitAtEdges(std::span<const GestureSample> samples, double lengthBeats) {
  std::vector<EdgeSegment> segments;
  std::size_t begin = 0;
  for (std::size_t end = 1; end <= samples.size(); ++end) {
    const bool isLast = end == samples.size();
    if (!isLast && !isGestureEdge(samples[end - 1], samples[end])) continue;
    const double endBeats = isLast ? lengthBeats : samples[end].beats;
    segments.push_back({samples.subspan(begin, end - begin), endBeats - samples[begin].beats});
    begin = end;
  }
  return segments;
}

bool tryKeepSegment(EdgeSegment& segment, std::size_t pointCount, PointRateLimiter& limiter) {
  segment.isKept =
      segment.isKept || limiter.tryReservePoints(segment.samples.front().seconds, pointCount);
  return segment.isKept;
}

}  // namespace

bool isGestureEdge(const GestureSample& previous, const GestureSample& current) {
  if (!previous.isTouching || !current.isTouching) return previous.isTouching != current.isTouching;
  return isEdgeCrossed(previous.x, previous.y, current.x, current.y);
}

std::vector<GestureSample> limitEdgeRate(std::span<const GestureSample> samples,
                                         double lengthBeats) {
  std::vector<EdgeSegment> segments = splitAtEdges(samples, lengthBeats);
  std::vector<std::size_t> longestFirst(segments.size() - 1);
  std::iota(longestFirst.begin(), longestFirst.end(), 1);
  std::sort(longestFirst.begin(), longestFirst.end(), [&](std::size_t left, std::size_t right) {
    return std::pair(-segments[left].durationBeats, left) <
           std::pair(-segments[right].durationBeats, right);
  });

  PointRateLimiter limiter;
  tryKeepSegment(segments.front(), 1, limiter);
  for (const std::size_t index : longestFirst) {
    EdgeSegment& previous = segments[index - 1];
    EdgeSegment& current = segments[index];
    // Without its preceding lift, a touch-down would be a crossing.
    if (!previous.isTouching() && !tryKeepSegment(previous, 1, limiter)) continue;
    // A crossing has a point for the old position and one for the new.
    const bool isCrossing = previous.isTouching() && current.isTouching();
    tryKeepSegment(current, isCrossing ? 2 : 1, limiter);
  }

  std::vector<GestureSample> keptSamples;
  for (const EdgeSegment& segment : segments) {
    if (!segment.isKept) continue;
    const bool isRepeatedLift =
        !segment.isTouching() && !keptSamples.empty() && !keptSamples.back().isTouching;
    if (isRepeatedLift) continue;
    keptSamples.insert(keptSamples.end(), segment.samples.begin(), segment.samples.end());
  }
  return keptSamples;
}

}  // namespace gatefold

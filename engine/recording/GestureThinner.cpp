#include "recording/GestureThinner.h"

#include <algorithm>
#include <cmath>
#include <set>
#include <utility>

#include "recording/PointRateLimiter.h"

namespace gatefold {
namespace {

// Returns the error, integrated over time, of interpolating past `middle`.
double computeErrorArea(const GestureSample& first, const GestureSample& middle,
                        const GestureSample& last) {
  const double middleBeats = middle.beats - first.beats;
  const double lastBeats = last.beats - first.beats;
  const double xArea = (middle.x - first.x) * lastBeats - (last.x - first.x) * middleBeats;
  const double yArea = (middle.y - first.y) * lastBeats - (last.y - first.y) * middleBeats;
  return (std::abs(xArea) + std::abs(yArea)) / 2;
}

// Sorts `indices` from most to least significant, by repeatedly removing the point of least error
// area (the Visvalingam-Whyatt algorithm). `indices` excludes the first and the last candidate.
std::vector<std::size_t> rankBySignificance(std::span<const PointCandidate> candidates,
                                            std::span<const std::size_t> indices) {
  struct Node {
    std::size_t previous = 0;
    std::size_t next = 0;
    double area = 0;
  };
  std::vector<Node> nodes(candidates.size());
  std::set<std::pair<double, std::size_t>> queue;
  const auto enqueueNode = [&](std::size_t index) {
    Node& node = nodes[index];
    node.area = computeErrorArea(candidates[node.previous].sample, candidates[index].sample,
                                 candidates[node.next].sample);
    queue.emplace(node.area, index);
  };
  for (const std::size_t index : indices) {
    nodes[index] = {index - 1, index + 1};
    enqueueNode(index);
  }

  std::vector<std::size_t> ranking;
  while (!queue.empty()) {
    const std::size_t index = queue.begin()->second;
    queue.erase(queue.begin());
    ranking.push_back(index);

    const Node& node = nodes[index];
    nodes[node.previous].next = node.next;
    nodes[node.next].previous = node.previous;
    for (const std::size_t neighbor : {node.previous, node.next}) {
      if (queue.erase({nodes[neighbor].area, neighbor}) > 0) enqueueNode(neighbor);
    }
  }
  std::reverse(ranking.begin(), ranking.end());
  return ranking;
}

std::vector<std::size_t> sortByPriority(std::span<const PointCandidate> candidates) {
  std::vector<std::size_t> indices;
  // Playback holds the position of a stroke's last point until the lift or the end of the loop.
  std::vector<std::size_t> strokeEndIndices;
  std::vector<std::size_t> moveIndices;
  for (std::size_t index = 0; index < candidates.size(); ++index) {
    if (candidates[index].isRequired) {
      indices.push_back(index);
    } else if (index + 1 == candidates.size() || !candidates[index + 1].sample.isTouching) {
      strokeEndIndices.push_back(index);
    } else {
      moveIndices.push_back(index);
    }
  }
  moveIndices = rankBySignificance(candidates, moveIndices);
  indices.insert(indices.end(), strokeEndIndices.begin(), strokeEndIndices.end());
  indices.insert(indices.end(), moveIndices.begin(), moveIndices.end());
  return indices;
}

}  // namespace

std::vector<RecordingPoint> thinPoints(std::span<const PointCandidate> candidates) {
  PointRateLimiter limiter;
  std::vector<bool> isKept(candidates.size());
  for (const std::size_t index : sortByPriority(candidates)) {
    isKept[index] = limiter.tryReservePoints(candidates[index].sample.seconds, 1);
  }

  std::vector<RecordingPoint> points;
  for (std::size_t index = 0; index < candidates.size(); ++index) {
    const GestureSample& sample = candidates[index].sample;
    if (isKept[index]) points.push_back({sample.beats, sample.x, sample.y, sample.isTouching});
  }
  return points;
}

}  // namespace gatefold

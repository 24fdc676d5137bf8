#include "recording/PointRateLimiter.h"

#include <algorithm>

#include "recording/Recording.h"

namespace gatefold {
namespace {

constexpr std::size_t kMaxPointsPerWindow = 60;
// The extra millisecond covers beat times that were snapped to a line.
constexpr double kWindowSeconds = 1.001;

}  // namespace

bool PointRateLimiter::tryReservePoints(double seconds, std::size_t pointCount) {
  if (reservedSeconds_.size() + pointCount > kMaxRecordingPoints) return false;

  const auto position = std::upper_bound(reservedSeconds_.begin(), reservedSeconds_.end(), seconds);
  const auto index = static_cast<std::size_t>(position - reservedSeconds_.begin());
  // The limit is exceeded if `neighborCount` consecutive points share a window with the new ones.
  const std::size_t neighborCount = kMaxPointsPerWindow + 1 - pointCount;
  for (std::size_t first = index - std::min(index, neighborCount);
       first <= index && first + neighborCount <= reservedSeconds_.size(); ++first) {
    const double startSeconds = std::min(seconds, reservedSeconds_[first]);
    const double endSeconds = std::max(seconds, reservedSeconds_[first + neighborCount - 1]);
    if (endSeconds - startSeconds < kWindowSeconds) return false;
  }
  reservedSeconds_.insert(position, pointCount, seconds);
  return true;
}

}  // namespace gatefold

#pragma once

#include <cstddef>
#include <vector>

namespace gatefold {

// Enforces a gesture's limits of 60 points in any second and kMaxRecordingPoints in all. Points may
// be reserved in any order.
class PointRateLimiter {
 public:
  // Reserves `pointCount` points at `seconds`. Returns false, reserving none, if they exceed a
  // limit.
  bool tryReservePoints(double seconds, std::size_t pointCount);

 private:
  // Sorted.
  std::vector<double> reservedSeconds_;
};

}  // namespace gatefold

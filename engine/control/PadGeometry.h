#pragma once

#include <algorithm>
#include <array>
#include <cmath>

namespace gatefold {

inline constexpr int kZoneCount = 10;

// A roll reverses above this y.
inline constexpr double kReverseThreshold = 0.85;

// Length of each zone's division in quarter notes: 1, 1/2, 1/4, 1/4T, ... 1/64.
inline constexpr std::array<double, kZoneCount> kDivisionBeats = {
    4, 2, 1, 2.0 / 3, 0.5, 1.0 / 3, 0.25, 1.0 / 6, 0.125, 0.0625};

// `x` must be in [0, 1].
constexpr int getZoneIndex(double x) {
  return std::min(kZoneCount - 1, static_cast<int>(x * kZoneCount));
}

constexpr double getZoneCenter(int zoneIndex) {
  return (zoneIndex + 0.5) / kZoneCount;
}

constexpr bool isTripletZone(int zoneIndex) {
  return zoneIndex == 3 || zoneIndex == 5 || zoneIndex == 7;
}

// Tells whether a move changes the zone or crosses the reverse threshold.
constexpr bool isEdgeCrossed(double fromX, double fromY, double toX, double toY) {
  return getZoneIndex(fromX) != getZoneIndex(toX) ||
         (fromY > kReverseThreshold) != (toY > kReverseThreshold);
}

inline double getFreeHz(double x, double minHz, double maxHz) {
  return minHz * std::pow(maxHz / minHz, x);
}

}  // namespace gatefold

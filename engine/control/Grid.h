#pragma once

#include <algorithm>
#include <cmath>

namespace gatefold {

// The interval between two consecutive lines.
struct GridSpan {
  double startBeat = 0;
  double endBeat = 0;

  double getPhase(double beat) const {
    return std::max(0.0, (beat - startBeat) / (endBeat - startBeat));
  }
};

// Lines are the multiples of a division, counted from the start of each bar.
struct Grid {
  double beatsPerBar = 4;
  double barStartBeat = 0;

  double findBarStart(double beat) const {
    return barStartBeat + std::floor((beat - barStartBeat) / beatsPerBar) * beatsPerBar;
  }

  // The bar line shortens the last span of a bar that the division does not divide.
  GridSpan findSpan(double beat, double divisionBeats) const {
    const double barStart = findBarStart(beat);
    const double lineIndex = std::floor(std::max(0.0, beat - barStart) / divisionBeats);
    return {barStart + lineIndex * divisionBeats,
            barStart + std::min((lineIndex + 1) * divisionBeats, beatsPerBar)};
  }
};

}  // namespace gatefold

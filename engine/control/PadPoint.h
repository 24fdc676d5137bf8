#pragma once

#include <algorithm>
#include <cstdint>

namespace gatefold {

// In order of precedence. `automation` is host automation or a learned CC.
enum class PadSource : std::uint8_t { finger, note, automation, playback };

// A position at which a source engages the pad.
struct PadPoint {
  double x = 0;
  double y = 0;
  // A latched point keeps the source that left it.
  PadSource source = PadSource::finger;
  bool isLatched = false;
  // Playback moves between control updates, by this much per frame.
  double xSlope = 0;
  double ySlope = 0;
  // Added to x to give the mean position until the next update, which sets a swept frequency.
  double xLead = 0;

  // Returns the position after `frameCount` frames, at rest.
  PadPoint advanceFrames(double frameCount) const {
    return {std::clamp(x + xSlope * frameCount, 0.0, 1.0),
            std::clamp(y + ySlope * frameCount, 0.0, 1.0), source, isLatched};
  }

  // Takes record what is played by hand.
  bool isRecordable() const {
    return isLatched || source == PadSource::finger || source == PadSource::note;
  }
};

}  // namespace gatefold

#pragma once

#include <cstdint>
#include <optional>

#include "control/Grid.h"
#include "control/HostPosition.h"
#include "dsp/Segment.h"

namespace gatefold {

// A time this close after a frame is a rounding error, and counts as that frame.
inline constexpr double kFrameTolerance = 1e-5;

// Which line, if any, ends a wait on the current frame.
enum class LineRule : std::uint8_t {
  exact,      // A line on the current frame.
  catchLate,  // Also a line up to 60 ms ago, within the first half of its span.
  latest,     // The latest line, however long ago.
};

struct ClockChange {
  enum class Kind : std::uint8_t { none, adjustment, jump, start };

  Kind kind = Kind::none;
  double jumpBeats = 0;

  bool isJump() const { return kind == Kind::jump || kind == Kind::start; }
};

// Maps frames to beats. Every beat is computed from an anchor, so no error accumulates.
class Clock {
 public:
  void setSampleRate(double sampleRate) { setSpeed(sampleRate, bpm_); }
  void advanceFrames(int frameCount) { frame_ += frameCount; }

  // Takes the tempo and the bar of `position`, and its beat if it is playing. A difference of under
  // `jumpSeconds` is closed gradually.
  ClockChange followPosition(const HostPosition& position, double jumpSeconds);
  ClockChange jumpToBeat(double beat);
  // Gains `beats` gradually, so that no line is repeated or skipped.
  void nudgeBeat(double beats);

  Frame getFrame() const { return frame_; }
  double getSampleRate() const { return sampleRate_; }
  double getBpm() const { return bpm_; }
  double getFramesPerBeat() const { return framesPerBeat_; }
  const Grid& getGrid() const { return grid_; }
  double getSeconds() const;
  double getBeat() const { return getBeatAt(frame_); }
  double getBeatAt(Frame frame) const;
  double getLastRenderedBeat() const { return getBeatAt(std::max(anchorFrame_, frame_ - 1)); }
  // The present speed, which differs from the tempo's while a difference is being closed.
  double getBeatsPerFrame() const;
  // The frame on which the speed returns to the tempo's.
  Frame getSlewEndFrame() const;
  // Converts a beat position to a count that jumps do not affect.
  double toElapsedBeats(double beat) const { return beat - totalJumpBeats_; }
  double fromElapsedBeats(double elapsedBeats) const { return elapsedBeats + totalJumpBeats_; }

  // Returns the first frame at or after `beat`.
  Frame findFrame(double beat) const;
  // Returns the span that holds the current frame, consistently with `findFrame`.
  GridSpan findSpan(double divisionBeats) const;
  GridSpan findBar() const { return findSpan(grid_.beatsPerBar); }
  // Tells whether a wait ends now, as of the start of the current `span`.
  bool isLineDue(const GridSpan& span, LineRule rule) const;

 private:
  void setSpeed(double sampleRate, double bpm);
  void moveAnchor();
  void startSlew(double beats, double speedRatio);
  bool followGrid(const HostPosition& position);
  ClockChange followBeat(double beat, bool isStart, double jumpSeconds);

  Frame frame_ = 0;
  double sampleRate_ = 48000;
  double bpm_ = 120;
  double framesPerBeat_ = 24000;
  double beatsPerFrame_ = 1 / framesPerBeat_;
  Grid grid_;
  bool isFollowingBeat_ = false;
  double totalJumpBeats_ = 0;

  Frame anchorFrame_ = 0;
  double anchorSeconds_ = 0;
  double anchorBeat_ = 0;
  // The beat of the frame before the anchor, if the clock ran into the anchor without a jump.
  std::optional<double> beatBeforeAnchor_;
  // From the anchor, the speed differs by the signed slewRatio_ until slewBeats_ have been gained.
  double slewBeats_ = 0;
  double slewRatio_ = 0;
  double slewFrames_ = 0;
};

}  // namespace gatefold

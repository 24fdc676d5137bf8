#pragma once

#include "control/Cycle.h"
#include "control/Deadline.h"
#include "control/RecentValues.h"
#include "control/RollCapture.h"
#include "dsp/ReadHead.h"

namespace gatefold {

// The read point of a roll. It never passes the live input, which a slice that is still being
// captured extends beyond.
class Roll {
 public:
  // What the roll is expected to play from the next wrap.
  struct NextCycle {
    CycleRate rate;
    bool isQuantized = false;
    bool isReversed = false;
  };

  struct AudibleHead {
    ReadHead head;
    int fadeFrames = 1;
  };

  Roll(const Clock& clock, const Cycle& cycle) : clock_(clock), cycle_(cycle) {}

  // Holds the audio before `endFrame`. The read point is live until `seekRepeat`.
  void captureAudio(Frame endFrame);
  // Brings the read point to the current frame. The cycle's next wrap must not be in the past.
  void advanceHead();
  // Returns to the read point of the recent `frame`. The next two methods then apply as of that
  // frame, until `advanceHead`.
  void rewindHead(Frame frame);
  // Takes the repeat of the cycle's rate. The read point slips on, or is mirrored if it turns.
  void followCycle(bool isReverseRequested);
  // Moves the read point to where it would be had the repeat begun on `repeatStartFrame`.
  void seekRepeat(Frame repeatStartFrame);

  bool isReversed() const { return head_.isReversed(); }
  Frame getCaptureEndFrame() const { return capture_.getEndFrame(); }
  // Returns the head to fade to. It anticipates a forward seam, so that the fade ends on the seam.
  AudibleHead findAudibleHead(const std::optional<NextCycle>& nextCycle, Deadline& deadline) const;

 private:
  // The frame on which the read point leaves the slice, or kNoFrame if a wrap moves it first.
  Frame findSliceExitFrame() const;
  ReadHead getHeadAfterExit(Frame exitFrame) const;

  const Clock& clock_;
  const Cycle& cycle_;
  RollCapture capture_;
  Repeat repeat_;
  ReadHead head_;
  RecentValues<ReadHead> recentHeads_;
  Frame frame_ = 0;
  bool isReverseRequested_ = false;
};

}  // namespace gatefold

#pragma once

#include "control/PressTracker.h"
#include "control/Roll.h"
#include "control/Snapshot.h"
#include "control/TimelineEvents.h"
#include "dsp/VoiceTarget.h"

namespace gatefold {

// Turns the point that drives the pad into the target sound: engages, releases and changes of
// rate, on grid lines if quantized.
class Sequencer {
 public:
  Sequencer(const Clock& clock, const Settings& settings, PressTracker& presses)
      : clock_(clock), settings_(settings), presses_(presses) {}

  // Applies everything that is due on the current frame. May be called again on the same frame.
  void updateState(const std::optional<PadPoint>& driver, const TimelineEvents& events);
  VoiceTarget getTarget(Deadline& deadline) const;

  Frame getUpdateFrame() const { return updateFrame_; }
  bool isRolling() const { return isEngaged_ && hasCapture_; }
  bool hasEverEngaged() const { return voiceId_ != kDryVoiceId; }
  Frame getCaptureEndFrame() const { return roll_.getCaptureEndFrame(); }
  // The point that the sound follows. While a note's y waits, it has the y that sounds.
  const PadPoint& getFollowedPoint() const { return followedPoint_; }
  // The line as of which the last update applied a late press, if it did.
  std::optional<double> getCaughtLineBeat() const { return caughtLineBeat_; }
  // Writes the fields that describe the pad and the sound on the last rendered frame.
  void fillStatus(Status& status, StatusSlopes& slopes) const;

 private:
  // An engage or a division change that waits for its line.
  struct PendingChange {
    Frame frame = 0;
    CycleRate rate;
    double y = 0;
  };

  bool isGridActive() const;
  bool isReverseRequested(double y) const;
  CycleRate applyCap(CycleRate rate) const;
  LineRule getLineRule(const PadPoint& point, const TimelineEvents& events) const;

  void continueCycle(const TimelineEvents& events);
  // Returns false if the point waits for its line.
  bool followPoint(const PadPoint& point, LineRule rule);
  void engageVoice(CycleRate rate);
  void changeRateAtOnce(CycleRate rate);
  void changeRateFromLine(CycleRate rate, const GridSpan& span);
  void refreshCapture(const TimelineEvents& events);
  void updateRoll(const TimelineEvents& events);
  void captureRoll(const TimelineEvents& events);
  std::optional<Roll::NextCycle> predictNextCycle() const;

  const Clock& clock_;
  const Settings& settings_;
  PressTracker& presses_;
  Cycle cycle_{clock_, settings_};
  Roll roll_{clock_, cycle_};

  bool isEngaged_ = false;
  bool hasCapture_ = false;
  std::uint64_t voiceId_ = kDryVoiceId;
  PadPoint followedPoint_{0.5, 0.5};
  // Differs from followedPoint_ while a new engage waits and the previous one finishes its cycle.
  PadPoint soundingPoint_;
  // The x that set the sounding rate, and that rate before the cap.
  double appliedX_ = 0;
  CycleRate uncappedRate_;
  // While disengaged, the rate that followedPoint_ would have.
  CycleRate idleRate_;
  std::optional<PendingChange> pendingChange_;
  std::optional<double> caughtLineBeat_;
  // Set during an update if the roll's repeat begins again, to the frame on which it begins.
  std::optional<Frame> repeatStartFrame_;
  Frame updateFrame_ = 0;
  Frame rateChangeFrame_ = 0;
  Frame restartFrame_ = kNoFrame;
};

}  // namespace gatefold

#pragma once

#include "control/Clock.h"
#include "control/Deadline.h"
#include "control/PadSources.h"
#include "recording/Recording.h"

namespace gatefold {

// Loops a gesture against the clock, as the pad's playback source. Audio thread.
class GestureCursor {
 public:
  GestureCursor(const Clock& clock, PadSources& sources) : clock_(clock), sources_(sources) {}

  // Plays `gesture`, which must stay alive, as if a pass began on `passStartBeat`.
  void seekGesture(const Gesture& gesture, double passStartBeat);
  void stopGesture();
  // Applies the points that are due. Returns true if a pass has ended since the last call.
  bool advanceCursor(BeatMode beatMode, Deadline& deadline);

  const Gesture* getGesture() const { return gesture_; }
  double getPassStartBeat() const { return passStartBeat_; }

 private:
  Frame findFrame(double tBeats) const { return clock_.findFrame(passStartBeat_ + tBeats); }
  void applyDuePoints();
  void applyPoint(const RecordingPoint& point);
  void applyRamp(const RecordingPoint& from, const RecordingPoint& to, BeatMode beatMode,
                 Deadline& deadline);

  const Clock& clock_;
  PadSources& sources_;
  const Gesture* gesture_ = nullptr;
  double passStartBeat_ = 0;
  std::size_t nextPointIndex_ = 0;
  bool hasPassEnded_ = false;
};

}  // namespace gatefold

#pragma once

#include "control/Clock.h"
#include "control/Deadline.h"
#include "control/PadPoint.h"
#include "control/Settings.h"
#include "control/Status.h"
#include "recording/TakeBuffer.h"

namespace gatefold {

// Logs the played position to the history and, while Record is on, to a take. Audio thread.
class Recorder {
 public:
  Recorder(const Clock& clock, const Settings& settings, RecorderChannel& channel,
           GestureLog& history)
      : clock_(clock), settings_(settings), channel_(channel), history_(history) {}

  // Returns true if there was a request.
  bool takeRequests();
  // Starts an armed take on its bar line, and stops a take at the length limit.
  void updateTake(bool hasJumped, Deadline& deadline);
  // `point` is absent while nothing recordable drives the pad. `lineBeat` is the line as of which a
  // late press took effect.
  void logPosition(const std::optional<PadPoint>& point, std::optional<double> lineBeat = {});
  bool isTouching() const { return position_.isTouching; }
  // Lets TakeStore finish the take at its present length. Call it after each block.
  void publishDuration() const;
  void fillStatus(Status& status) const;

 private:
  GestureSample createSample(double beat) const;
  double getEventBeat() const;
  bool isRecording() const { return take_ != nullptr && take_->hasStarted; }
  double getRecordedBeats() const;
  void releaseTake();

  const Clock& clock_;
  const Settings& settings_;
  RecorderChannel& channel_;
  GestureLog& history_;
  TakeBuffer* take_ = nullptr;
  RecordingPoint position_{0, 0.5, 0.5, false};
};

}  // namespace gatefold

#include "recording/Recorder.h"

#include "recording/BarWait.h"
#include "recording/BeatTolerance.h"

namespace gatefold {

bool Recorder::takeRequests() {
  const bool isStopRequested = channel_.stopRequest.takeValue();
  if (isStopRequested && take_ != nullptr) {
    finishTake(hasStarted_ ? clock_.toElapsedBeats(getEventBeat()) - take_->startBeats : 0);
  }
  TakeBuffer* const requestedTake = channel_.startRequest.takeValue();
  if (requestedTake == nullptr) return isStopRequested;
  if (take_ == nullptr) {
    take_ = requestedTake;
  } else {
    requestedTake->isFinished = true;
  }
  return true;
}

void Recorder::updateTake(bool hasJumped, Deadline& deadline) {
  if (take_ == nullptr) return;
  if (!hasStarted_) {
    const std::optional<double> startBeat =
        findStartBeat(clock_, settings_, hasJumped ? LineRule::latest : LineRule::exact, deadline);
    if (!startBeat) return;
    const GestureSample firstSample = createSample(*startBeat);
    hasStarted_ = true;
    take_->startBeats = firstSample.beats;
    take_->beatMode = settings_.getBeatMode();
    take_->log.appendSample(firstSample);
  }
  const Frame limitFrame =
      clock_.findFrame(clock_.fromElapsedBeats(take_->startBeats + kMaxRecordingBeats));
  deadline.scheduleUpdate(limitFrame);
  if (clock_.getFrame() >= limitFrame) finishTake(kMaxRecordingBeats);
}

void Recorder::logPosition(const std::optional<PadPoint>& point, std::optional<double> lineBeat) {
  const RecordingPoint position = point ? RecordingPoint{0, point->x, point->y, true}
                                        : RecordingPoint{0, position_.x, position_.y, false};
  if (position == position_) return;
  position_ = position;
  const GestureSample sample = createSample(lineBeat ? *lineBeat : getEventBeat());
  history_.appendSample(sample);
  if (hasStarted_) take_->log.appendSample(sample);
}

void Recorder::fillStatus(Status& status) const {
  status.isRecordArmed = take_ != nullptr && !hasStarted_;
  status.isRecording = hasStarted_;
  status.recordedBeats =
      hasStarted_ ? clock_.toElapsedBeats(clock_.getLastRenderedBeat()) - take_->startBeats : 0;
  status.shortTakeCount = shortTakeCount_;
}

GestureSample Recorder::createSample(double beat) const {
  const double secondsAgo = (clock_.getBeat() - beat) * 60 / clock_.getBpm();
  return {clock_.toElapsedBeats(beat), clock_.getSeconds() - secondsAgo, position_.x, position_.y,
          position_.isTouching};
}

// An event on a line's frame gets the line's time, so that playback reaches it on the same line.
double Recorder::getEventBeat() const {
  // Every line is a line of 1/64 or of 1/16T.
  for (const double divisionBeats : {1.0 / 16, 1.0 / 6}) {
    const GridSpan span = clock_.findSpan(divisionBeats);
    if (clock_.isLineDue(span, LineRule::exact)) return span.startBeat;
  }
  return clock_.getBeat();
}

void Recorder::finishTake(double durationBeats) {
  const bool isKept = durationBeats >= 1 - kElapsedBeatsTolerance;
  take_->durationBeats = isKept ? durationBeats : 0;
  take_->isFinished = true;
  take_ = nullptr;
  if (isKept) ++channel_.takesRevision;
  if (hasStarted_ && !isKept) ++shortTakeCount_;
  hasStarted_ = false;
}

}  // namespace gatefold

#include "recording/Recorder.h"

#include "recording/BarWait.h"

namespace gatefold {

bool Recorder::takeRequests() {
  const bool isStopRequested = channel_.stopRequest.takeValue();
  if (isStopRequested && take_ != nullptr) releaseTake();
  TakeBuffer* const requestedTake = channel_.startRequest.takeValue();
  if (requestedTake == nullptr) return isStopRequested;
  if (take_ == nullptr) {
    take_ = requestedTake;
  } else {
    requestedTake->isReleased = true;
  }
  return true;
}

void Recorder::updateTake(bool hasJumped, Deadline& deadline) {
  if (take_ == nullptr) return;
  if (!isRecording()) {
    const std::optional<double> startBeat =
        findStartBeat(clock_, settings_, hasJumped ? LineRule::latest : LineRule::exact, deadline);
    if (!startBeat) return;
    const GestureSample firstSample = createSample(*startBeat);
    take_->startBeats = firstSample.beats;
    take_->beatMode = settings_.getBeatMode();
    take_->log.appendSample(firstSample);
    take_->hasStarted = true;
  }
  const Frame limitFrame =
      clock_.findFrame(clock_.fromElapsedBeats(take_->startBeats + kMaxRecordingBeats));
  deadline.scheduleUpdate(limitFrame);
  if (clock_.getFrame() < limitFrame) return;
  take_->durationBeats = kMaxRecordingBeats;
  releaseTake();
  ++channel_.takesRevision;
}

void Recorder::logPosition(const std::optional<PadPoint>& point, std::optional<double> lineBeat) {
  const RecordingPoint position = point ? RecordingPoint{0, point->x, point->y, true}
                                        : RecordingPoint{0, position_.x, position_.y, false};
  if (position == position_) return;
  position_ = position;
  const GestureSample sample = createSample(lineBeat ? *lineBeat : getEventBeat());
  history_.appendSample(sample);
  if (isRecording()) take_->log.appendSample(sample);
}

void Recorder::publishDuration() const {
  if (isRecording()) take_->durationBeats = getRecordedBeats();
}

void Recorder::fillStatus(Status& status) const {
  status.isRecording = isRecording();
  status.isRecordArmed = take_ != nullptr && !status.isRecording;
  status.recordedBeats = status.isRecording ? getRecordedBeats() : 0;
}

double Recorder::getRecordedBeats() const {
  return std::min<double>(kMaxRecordingBeats,
                          clock_.toElapsedBeats(clock_.getBeat()) - take_->startBeats);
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

void Recorder::releaseTake() {
  take_->isReleased = true;
  take_ = nullptr;
}

}  // namespace gatefold

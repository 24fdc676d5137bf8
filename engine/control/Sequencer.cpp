#include "control/Sequencer.h"

namespace gatefold {

void Sequencer::updateState(const std::optional<PadPoint>& driver, const TimelineEvents& events) {
  const auto elapsedFrames = static_cast<double>(clock_.getFrame() - updateFrame_);
  followedPoint_ = followedPoint_.advanceFrames(elapsedFrames);
  soundingPoint_ = soundingPoint_.advanceFrames(elapsedFrames);
  updateFrame_ = clock_.getFrame();
  pendingChange_.reset();
  caughtLineBeat_.reset();
  repeatStartFrame_.reset();
  if (events.hasRestarted) restartFrame_ = updateFrame_;

  if (isEngaged_) {
    continueCycle(events);
  } else {
    presses_.handleCycleEnd();
  }
  if (!isGridActive() || !settings_.isOn(ParameterId::releaseOnGrid)) presses_.cancelReleaseWaits();
  if (presses_.isReleased() && !presses_.isFinishingCycle()) isEngaged_ = false;

  const std::optional<PadPoint> point = presses_.getRequestedPoint(driver);
  if (point && followPoint(*point, getLineRule(*point, events))) {
    presses_.acknowledgePoint(driver.has_value());
  }
  // A change that was still waiting when its source let go is dropped.
  if (!point && isEngaged_) followedPoint_.x = appliedX_;
  presses_.handleUpdateEnd();
  if (!isEngaged_) {
    idleRate_ = applyCap(CycleRate::fromPad(followedPoint_.x, settings_));
    return;
  }
  refreshCapture(events);
  cycle_.scheduleWrap();
  updateRoll(events);
}

bool Sequencer::isGridActive() const {
  return settings_.isOn(ParameterId::quantize) && settings_.getBeatMode() == BeatMode::beat;
}

bool Sequencer::isReverseRequested(double y) const {
  if (settings_.getReverseMode() == ReverseMode::top) {
    return y > kReverseThreshold && settings_.getValue(ParameterId::intensity) > 0;
  }
  return settings_.getReverseMode() == ReverseMode::always;
}

CycleRate Sequencer::applyCap(CycleRate rate) const {
  return rate.applyCap(settings_.getFxMode(), clock_.getBpm());
}

LineRule Sequencer::getLineRule(const PadPoint& point, const TimelineEvents& events) const {
  const bool isLatePass = events.latePassBeat && point.source == PadSource::playback;
  if (events.hasJumped || isLatePass) return LineRule::latest;
  const bool mayBeLate = presses_.isPressNew() && settings_.isOn(ParameterId::catchLate);
  return mayBeLate ? LineRule::catchLate : LineRule::exact;
}

void Sequencer::continueCycle(const TimelineEvents& events) {
  if (hasCapture_) roll_.advanceHead();
  if (cycle_.advancePhase() || events.hasJumped) presses_.handleCycleEnd();
  if (cycle_.getLastWrapFrame() == updateFrame_) repeatStartFrame_ = updateFrame_;
  // A change of tempo or mode can change what the cap allows. That is not a division change.
  cycle_.setRate(applyCap(uncappedRate_));
  if (events.hasJumped && cycle_.isQuantized()) {
    cycle_.beginCycle();
    repeatStartFrame_ = cycle_.getLastWrapFrame();
  }
}

bool Sequencer::followPoint(const PadPoint& point, LineRule rule) {
  const CycleRate uncappedRate = CycleRate::fromPad(point.x + point.xLead, settings_);
  const CycleRate rate = applyCap(uncappedRate);
  const bool isNewEngage = presses_.isReleased();
  const bool isRateChange = !isNewEngage && rate != cycle_.getRate();

  std::optional<GridSpan> span;
  if (isGridActive() && (isNewEngage || isRateChange)) span = clock_.findSpan(rate.getBeats());
  const bool isWaiting = span && !clock_.isLineDue(*span, rule);

  followedPoint_ = point;
  if (isWaiting && isRateChange && point.source == PadSource::note) {
    followedPoint_.y = soundingPoint_.y;
  }
  if (!isWaiting || isRateChange) soundingPoint_ = followedPoint_;
  if (isWaiting) {
    pendingChange_ = PendingChange{clock_.findFrame(span->endBeat), rate, point.y};
    return false;
  }

  if (isNewEngage) {
    engageVoice(rate);
  } else if (isRateChange && span) {
    changeRateFromLine(rate, *span);
  } else if (isRateChange) {
    changeRateAtOnce(rate);
  }
  if (isNewEngage || isRateChange) rateChangeFrame_ = updateFrame_;
  if (span && rule == LineRule::catchLate) caughtLineBeat_ = span->startBeat;
  uncappedRate_ = uncappedRate;
  appliedX_ = point.x;
  return true;
}

void Sequencer::engageVoice(CycleRate rate) {
  isEngaged_ = true;
  hasCapture_ = false;
  ++voiceId_;
  cycle_.setRate(rate);
  cycle_.beginCycle();
}

void Sequencer::changeRateAtOnce(CycleRate rate) {
  constexpr double kSlideGapSeconds = 0.1;
  const auto stillFrames = static_cast<double>(updateFrame_ - rateChangeFrame_);
  const bool isContinuingSlide =
      !rate.isDivision() && !cycle_.getRate().isDivision() &&
      stillFrames + kFrameTolerance < kSlideGapSeconds * clock_.getSampleRate();
  cycle_.setRate(rate);
  if (settings_.isOn(ParameterId::retrigger) && !isContinuingSlide) cycle_.restartPhase();
}

void Sequencer::changeRateFromLine(CycleRate rate, const GridSpan& span) {
  const Frame lineFrame = clock_.findFrame(span.startBeat);
  cycle_.setRateFromLine(rate, span);
  if (hasCapture_) roll_.rewindHead(lineFrame);
  const bool isWrapOnLine = cycle_.getLastWrapFrame() == lineFrame;
  repeatStartFrame_ = isWrapOnLine ? std::optional(lineFrame) : std::nullopt;
  if (settings_.isOn(ParameterId::retrigger)) cycle_.restartPhase();
}

void Sequencer::refreshCapture(const TimelineEvents& events) {
  const bool isNewPass = events.hasPassBegun && followedPoint_.source == PadSource::playback &&
                         !presses_.isFinishingCycle();
  if (!isNewPass && !events.hasRestarted) return;
  hasCapture_ = false;
  // A free-running cycle begins with its capture. One that no finger holds also begins with the
  // host, so that every bounce is the same.
  const bool isFingerDown = followedPoint_.source == PadSource::finger && !followedPoint_.isLatched;
  const bool isRoll = settings_.getFxMode() == FxMode::roll;
  if (!cycle_.isQuantized() && (isRoll || (events.hasRestarted && !isFingerDown))) {
    cycle_.beginCycle();
  }
}

void Sequencer::updateRoll(const TimelineEvents& events) {
  if (settings_.getFxMode() != FxMode::roll) {
    hasCapture_ = false;
    return;
  }
  if (!hasCapture_) captureRoll(events);
  roll_.followCycle(isReverseRequested(soundingPoint_.y));
  if (repeatStartFrame_) roll_.seekRepeat(*repeatStartFrame_);
  roll_.advanceHead();
}

void Sequencer::captureRoll(const TimelineEvents& events) {
  hasCapture_ = true;
  const Frame cycleFrames = std::llround(cycle_.getLengthFrames());
  const Frame cycleStartFrame = cycle_.findStartFrame();
  if (restartFrame_ == updateFrame_) {
    // The input passes live until the end of the first whole cycle, which then repeats.
    const bool isWholeCycle = cycleStartFrame == updateFrame_;
    roll_.captureAudio((isWholeCycle ? updateFrame_ : cycle_.getNextWrapFrame()) + cycleFrames);
    repeatStartFrame_.reset();
    return;
  }
  const bool isLatePass = events.latePassBeat && cycle_.isQuantized();
  const Frame engageFrame = isLatePass ? clock_.findFrame(*events.latePassBeat) : cycleStartFrame;
  const bool isNextCycle = settings_.getCaptureMode() == CaptureMode::next;
  roll_.captureAudio(isNextCycle ? engageFrame + cycleFrames : engageFrame);
  repeatStartFrame_ = cycleStartFrame;
}

std::optional<Roll::NextCycle> Sequencer::predictNextCycle() const {
  if (presses_.isReleased()) return std::nullopt;
  if (pendingChange_ && pendingChange_->frame == cycle_.getNextWrapFrame()) {
    return Roll::NextCycle{pendingChange_->rate, true, isReverseRequested(pendingChange_->y)};
  }
  return Roll::NextCycle{cycle_.getRate(), cycle_.isQuantized(),
                         isReverseRequested(soundingPoint_.y)};
}

VoiceTarget Sequencer::getTarget(Deadline& deadline) const {
  VoiceTarget target;
  target.fadeFrames = cycle_.getRate().getFadeFrames(clock_);
  const Frame changeFrame = pendingChange_ ? pendingChange_->frame : kNoFrame;
  deadline.scheduleUpdate(changeFrame);
  if (!isEngaged_) return target;

  const Frame wrapFrame = cycle_.getNextWrapFrame();
  deadline.scheduleUpdate(wrapFrame);
  if (presses_.isReleased() && changeFrame > wrapFrame) {
    // The fade of a release that waits ends on the line.
    deadline.scheduleUpdate(wrapFrame - target.fadeFrames);
    if (updateFrame_ >= wrapFrame - target.fadeFrames) return target;
  }

  const double intensity = settings_.getValue(ParameterId::intensity);
  const Roll::AudibleHead audible = hasCapture_
                                        ? roll_.findAudibleHead(predictNextCycle(), deadline)
                                        : Roll::AudibleHead{ReadHead(), target.fadeFrames};
  target.voiceId = voiceId_;
  target.head = audible.head;
  target.headFadeFrames = audible.fadeFrames;
  target.envelope = Envelope(settings_.getEnvelopeShape(), cycle_.getPhaseRamp());
  target.depth = soundingPoint_.y * intensity;
  target.depthSlope = soundingPoint_.ySlope * intensity;
  target.mix = settings_.getValue(ParameterId::mix);
  return target;
}

void Sequencer::fillStatus(Status& status, StatusSlopes& slopes) const {
  // Indexed by PadSource. The app counts automation as MIDI.
  constexpr std::array kSourceIndices = {0, 1, 1, 2};
  const Frame frame = std::max(updateFrame_, clock_.getFrame() - 1);
  const PadPoint point = followedPoint_.advanceFrames(static_cast<double>(frame - updateFrame_));
  const CycleRate rate = isEngaged_ ? cycle_.getRate() : idleRate_;
  status.x = point.x;
  status.y = point.y;
  status.sourceIndex = kSourceIndices[static_cast<std::size_t>(point.source)];
  status.isEngaged = isEngaged_;
  status.isWaiting = pendingChange_.has_value();
  status.isReversed = isRolling() && roll_.isReversed();
  status.phase = isEngaged_ ? cycle_.getPhaseAt(frame) : 0;
  status.divisionIndex = rate.divisionIndex;
  status.hz = rate.isDivision() ? clock_.getBpm() / (60 * rate.getBeats()) : rate.freeHz;

  const double intensity = settings_.getValue(ParameterId::intensity);
  status.depth = point.y * intensity;
  slopes.phase = isEngaged_ ? cycle_.getPhaseRamp().increment : 0;
  slopes.x = followedPoint_.xSlope;
  slopes.y = followedPoint_.ySlope;
  slopes.depth = followedPoint_.ySlope * intensity;
}

}  // namespace gatefold

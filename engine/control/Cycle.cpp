#include "control/Cycle.h"

namespace gatefold {

bool Cycle::advancePhase() {
  phase_ = getPhaseAt(clock_.getFrame());
  frame_ = clock_.getFrame();
  if (frame_ < nextWrapFrame_) return false;
  // The line is gone if the clock or the grid changed on this very frame.
  const bool isOnLine = isQuantized() && findStartFrame() == frame_;
  phase_ = isOnLine ? getGridPhase() : std::clamp(phase_ - 1, 0.0, 1 / getLengthFrames());
  lastWrapFrame_ = frame_;
  return true;
}

void Cycle::restartPhase() {
  frame_ = clock_.getFrame();
  phase_ = isQuantized() ? getGridPhase() : 0;
  const bool isOnWrap = lastWrapFrame_ == frame_ && findStartFrame() == frame_;
  if (!isOnWrap) ++phaseStepCount_;
}

void Cycle::beginCycle() {
  restartPhase();
  lastWrapFrame_ = findStartFrame();
}

void Cycle::setRateFromLine(CycleRate rate, const GridSpan& span) {
  const Frame lineFrame = clock_.findFrame(span.startBeat);
  PhaseRamp ramp = getPhaseRamp();
  if (lineFrame < frame_) {
    const CycleRecord& record = recentCycles_.findValue(lineFrame);
    ramp = record.ramp;
    lastWrapFrame_ = record.wrapFrame;
    ++phaseStepCount_;
  }
  const double beat = clock_.getBeat();
  const double framesFromAnchorToLine = static_cast<double>(frame_ - ramp.anchorFrame) -
                                        (beat - span.startBeat) * clock_.getFramesPerBeat();
  const double linePhase =
      std::max(0.0, ramp.anchorPhase + framesFromAnchorToLine * ramp.increment);
  rate_ = rate;
  phase_ = linePhase + (1 - linePhase) * span.getPhase(beat);
}

void Cycle::scheduleWrap() {
  // Rounding can leave the phase at 1 on the frame before a wrap; the increment must stay positive.
  constexpr double kMaxPhase = 1 - 1e-11;
  phase_ = std::min(phase_, kMaxPhase);
  if (isQuantized()) {
    scheduleWrapOnLine();
  } else {
    const double lengthFrames = getLengthFrames();
    const double remainingFrames = std::ceil((1 - phase_) * lengthFrames - kFrameTolerance);
    phaseIncrement_ = 1 / lengthFrames;
    nextWrapFrame_ = frame_ + std::max<Frame>(1, static_cast<Frame>(remainingFrames));
  }
  const CycleRecord record{rate_, lastWrapFrame_, getPhaseRamp()};
  CycleRecord& latest = recentCycles_.getLatestValue();
  if (latest.rate == rate_ && latest.wrapFrame == lastWrapFrame_) {
    latest = record;
  } else {
    recentCycles_.addValue(frame_, record);
  }
}

void Cycle::scheduleWrapOnLine() {
  const double endBeat = clock_.findSpan(rate_.getBeats()).endBeat;
  const double remainingFrames = (endBeat - clock_.getBeat()) / clock_.getBeatsPerFrame();
  const double increment = (1 - phase_) / remainingFrames;
  // Squeezing the rest of the envelope into a few frames is as abrupt as a step, so it is faded.
  const bool isAbrupt =
      increment > 2 * phaseIncrement_ && remainingFrames < rate_.getFadeFrames(clock_);
  if (isAbrupt) ++phaseStepCount_;
  phaseIncrement_ = increment;
  nextWrapFrame_ = clock_.findFrame(endBeat);
}

double Cycle::getLengthFrames() const {
  return rate_.getFrames(clock_.getFramesPerBeat(), clock_.getSampleRate());
}

Frame Cycle::findStartFrame() const {
  if (isQuantized()) return clock_.findFrame(clock_.findSpan(rate_.getBeats()).startBeat);
  return frame_ - static_cast<Frame>(phase_ * getLengthFrames() + kFrameTolerance);
}

double Cycle::getPhaseAt(Frame frame) const {
  return phase_ + static_cast<double>(frame - frame_) * phaseIncrement_;
}

double Cycle::getGridPhase() const {
  return clock_.findSpan(rate_.getBeats()).getPhase(clock_.getBeat());
}

}  // namespace gatefold

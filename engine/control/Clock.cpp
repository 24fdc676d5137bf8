#include "control/Clock.h"

namespace gatefold {
namespace {

constexpr double kDefaultBpm = 120;
constexpr double kMinBpm = 20;
constexpr double kMaxBpm = 999;
constexpr double kMinBeatsPerBar = 1.0 / 16;
constexpr double kMaxBeatsPerBar = 1024;
// Beyond this, a double no longer resolves a small fraction of a frame.
constexpr double kMaxBeatMagnitude = 1e8;

constexpr double kFollowSlewRatio = 0.01;
constexpr double kNudgeSlewRatio = 0.05;
constexpr double kNegligibleDifferenceFrames = 1e-3;
constexpr double kBarJitterSeconds = 0.001;
constexpr double kCatchLateSeconds = 0.06;

bool isValidBeat(double beat) {
  return std::abs(beat) <= kMaxBeatMagnitude;
}

Frame roundUpToFrame(double frames) {
  return static_cast<Frame>(std::ceil(frames - kFrameTolerance));
}

}  // namespace

void Clock::setSpeed(double sampleRate, double bpm) {
  moveAnchor();
  sampleRate_ = sampleRate;
  bpm_ = bpm;
  framesPerBeat_ = sampleRate_ * 60 / bpm_;
  beatsPerFrame_ = 1 / framesPerBeat_;
  startSlew(slewBeats_, kFollowSlewRatio);
}

ClockChange Clock::followPosition(const HostPosition& position, double jumpSeconds) {
  const bool hasTempo = std::isfinite(position.bpm) && position.bpm > 0;
  const double bpm = hasTempo ? std::clamp(position.bpm, kMinBpm, kMaxBpm) : kDefaultBpm;
  const bool hasTempoChanged = bpm != bpm_;
  if (hasTempoChanged) setSpeed(sampleRate_, bpm);
  const bool hasGridChanged = followGrid(position);

  const bool wasFollowingBeat = isFollowingBeat_;
  isFollowingBeat_ = position.isPlaying && isValidBeat(position.beat);
  ClockChange change;
  if (isFollowingBeat_) change = followBeat(position.beat, !wasFollowingBeat, jumpSeconds);
  if (!change.isJump() && (hasTempoChanged || hasGridChanged)) {
    change.kind = ClockChange::Kind::adjustment;
  }
  return change;
}

bool Clock::followGrid(const HostPosition& position) {
  Grid grid;
  if (position.beatsPerBar >= kMinBeatsPerBar && position.beatsPerBar <= kMaxBeatsPerBar) {
    grid.beatsPerBar = position.beatsPerBar;
  }
  if (isValidBeat(position.barStartBeat)) grid.barStartBeat = position.barStartBeat;

  if (grid.beatsPerBar == grid_.beatsPerBar) {
    if (grid.barStartBeat == grid_.barStartBeat) return false;
    const double nearestBarLine = grid_.findBarStart(grid.barStartBeat + grid.beatsPerBar / 2);
    if (std::abs(grid.barStartBeat - nearestBarLine) * 60 < kBarJitterSeconds * bpm_) return false;
  }
  grid_ = grid;
  return true;
}

ClockChange Clock::followBeat(double beat, bool isStart, double jumpSeconds) {
  if (isStart) return {ClockChange::Kind::start, jumpToBeat(beat).jumpBeats};

  const double reportedFrames = (beat - anchorBeat_ - slewBeats_) * framesPerBeat_;
  const auto expectedFrames = static_cast<double>(frame_ - anchorFrame_);
  if (std::abs(reportedFrames - expectedFrames) < kNegligibleDifferenceFrames) return {};

  const double differenceBeats = beat - getBeat();
  if (std::abs(differenceBeats) * 60 >= jumpSeconds * bpm_) return jumpToBeat(beat);
  moveAnchor();
  startSlew(differenceBeats, kFollowSlewRatio);
  return {ClockChange::Kind::adjustment};
}

ClockChange Clock::jumpToBeat(double beat) {
  moveAnchor();
  const double jumpBeats = beat - anchorBeat_;
  totalJumpBeats_ += jumpBeats;
  anchorBeat_ = beat;
  beatBeforeAnchor_.reset();
  startSlew(0, kFollowSlewRatio);
  return {ClockChange::Kind::jump, jumpBeats};
}

void Clock::nudgeBeat(double beats) {
  moveAnchor();
  startSlew(slewBeats_ + beats, kNudgeSlewRatio);
}

void Clock::moveAnchor() {
  if (frame_ == anchorFrame_) return;
  const auto elapsedFrames = static_cast<double>(frame_ - anchorFrame_);
  beatBeforeAnchor_ = getBeatAt(frame_ - 1);
  anchorBeat_ = getBeat();
  anchorSeconds_ = getSeconds();
  anchorFrame_ = frame_;
  slewFrames_ = std::max(0.0, slewFrames_ - elapsedFrames);
  slewBeats_ = slewFrames_ * slewRatio_ / framesPerBeat_;
}

void Clock::startSlew(double beats, double speedRatio) {
  slewBeats_ = beats;
  slewRatio_ = std::copysign(speedRatio, beats);
  slewFrames_ = beats * framesPerBeat_ / slewRatio_;
}

double Clock::getSeconds() const {
  return anchorSeconds_ + static_cast<double>(frame_ - anchorFrame_) / sampleRate_;
}

double Clock::getBeatAt(Frame frame) const {
  const auto elapsedFrames = static_cast<double>(frame - anchorFrame_);
  const double gainedFrames = slewRatio_ * std::clamp(elapsedFrames, 0.0, slewFrames_);
  return anchorBeat_ + (elapsedFrames + gainedFrames) * beatsPerFrame_;
}

double Clock::getBeatsPerFrame() const {
  return (frame_ < getSlewEndFrame() ? 1 + slewRatio_ : 1) * beatsPerFrame_;
}

Frame Clock::getSlewEndFrame() const {
  return anchorFrame_ + roundUpToFrame(slewFrames_);
}

Frame Clock::findFrame(double beat) const {
  const double nominalFrames = (beat - anchorBeat_) * framesPerBeat_;
  if (nominalFrames > kFrameTolerance) {
    const double slewedFrames = std::min(nominalFrames / (1 + slewRatio_), slewFrames_);
    return anchorFrame_ + roundUpToFrame(nominalFrames - slewRatio_ * slewedFrames);
  }
  const Frame frame = anchorFrame_ + roundUpToFrame(nominalFrames);
  if (!beatBeforeAnchor_) return frame;
  // The speed before the anchor was another, so extrapolation could move a line by one frame.
  const bool isOnAnchor = (beat - *beatBeforeAnchor_) * framesPerBeat_ > kFrameTolerance;
  return isOnAnchor ? anchorFrame_ : std::min(frame, anchorFrame_ - 1);
}

GridSpan Clock::findSpan(double divisionBeats) const {
  const double beat = getBeat();
  const double halfFrameBeats = beatsPerFrame_ / 2;
  const GridSpan span = grid_.findSpan(beat + halfFrameBeats, divisionBeats);
  if (span.startBeat <= beat || findFrame(span.startBeat) <= frame_) return span;
  return grid_.findSpan(beat - halfFrameBeats, divisionBeats);
}

bool Clock::isLineDue(const GridSpan& span, LineRule rule) const {
  const Frame lateFrames = frame_ - findFrame(span.startBeat);
  if (lateFrames == 0 || rule == LineRule::latest) return true;
  return rule == LineRule::catchLate &&
         static_cast<double>(lateFrames) <= kCatchLateSeconds * sampleRate_ + kFrameTolerance &&
         span.getPhase(getBeat()) < 0.5;
}

}  // namespace gatefold

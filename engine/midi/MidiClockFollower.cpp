#include "midi/MidiClockFollower.h"

#include <algorithm>
#include <cmath>

namespace gatefold {
namespace {

constexpr double kTicksPerBeat = 24;
constexpr std::int64_t kTicksPerSongPositionUnit = 6;
constexpr double kMinPeriodSeconds = 60 / (999 * kTicksPerBeat);
constexpr double kMaxPeriodSeconds = 60 / (20 * kTicksPerBeat);
constexpr double kTickTimeoutSeconds = 3 * kMaxPeriodSeconds;

}  // namespace

void MidiClockFollower::handleMessage(MidiMessage message, double timeSeconds) {
  if (!std::isfinite(timeSeconds)) return;
  switch (message.status) {
    case MidiMessage::kClock:
      handleTick(timeSeconds);
      break;
    case MidiMessage::kStart:
      nextTickIndex_ = 0;
      isStartPending_ = true;
      break;
    case MidiMessage::kContinue:
      isStartPending_ = true;
      break;
    case MidiMessage::kStop:
      isStartPending_ = false;
      isRunning_ = false;
      break;
    case MidiMessage::kSongPosition:
      nextTickIndex_ = (message.data2 * 128 + message.data1) * kTicksPerSongPositionUnit;
      break;
    default:
      break;
  }
}

HostPosition MidiClockFollower::getPosition(double timeSeconds) const {
  HostPosition position;
  if (estimate_.periodSeconds == 0) return position;

  position.bpm = 60 / (estimate_.periodSeconds * kTicksPerBeat);
  position.isPlaying = isRunning_ && isReceivingTicks(timeSeconds);
  const double elapsedTicks =
      position.isPlaying ? (timeSeconds - estimate_.latestTickSeconds) / estimate_.periodSeconds
                         : 0;
  position.beat = (static_cast<double>(latestTickIndex_) + elapsedTicks) / kTicksPerBeat;
  return position;
}

bool MidiClockFollower::isLocked(double timeSeconds) const {
  return estimate_.periodSeconds > 0 && isReceivingTicks(timeSeconds);
}

void MidiClockFollower::handleTick(double timeSeconds) {
  if (isTickDiscontinuous(timeSeconds)) estimator_.clearTicks();
  estimator_.addTick(timeSeconds);
  lastArrivalSeconds_ = timeSeconds;

  if (const std::optional<TickEstimate> estimate = estimator_.computeEstimate()) {
    estimate_.latestTickSeconds = estimate->latestTickSeconds;
    estimate_.periodSeconds =
        std::clamp(estimate->periodSeconds, kMinPeriodSeconds, kMaxPeriodSeconds);
  } else {
    estimate_.latestTickSeconds = timeSeconds;
  }

  isRunning_ = isRunning_ || isStartPending_;
  isStartPending_ = false;
  if (isRunning_) latestTickIndex_ = nextTickIndex_++;
}

bool MidiClockFollower::isReceivingTicks(double timeSeconds) const {
  return lastArrivalSeconds_ && std::abs(timeSeconds - *lastArrivalSeconds_) < kTickTimeoutSeconds;
}

bool MidiClockFollower::isTickDiscontinuous(double timeSeconds) const {
  if (!isReceivingTicks(timeSeconds)) return true;
  // Some senders reset the phase of their ticks on Start and Continue.
  const double expectedSeconds = estimate_.latestTickSeconds + estimate_.periodSeconds;
  return isStartPending_ &&
         std::abs(timeSeconds - expectedSeconds) > estimator_.computeToleranceSeconds();
}

}  // namespace gatefold

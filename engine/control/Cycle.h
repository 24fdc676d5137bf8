#pragma once

#include "control/Clock.h"
#include "control/CycleRate.h"
#include "control/RecentValues.h"

namespace gatefold {

// The phase of the engaged effect. Each control update calls `advancePhase` or `beginCycle`,
// then any of the other mutators, then `scheduleWrap`.
class Cycle {
 public:
  Cycle(const Clock& clock, const Settings& settings) : clock_(clock), settings_(settings) {}

  // Brings the phase to the current frame. Returns true if it wraps on it.
  bool advancePhase();
  // Steps to the grid's phase if quantized, else to 0.
  void restartPhase();
  // Restarts the phase, and counts the start of the resulting cycle as a wrap.
  void beginCycle();
  // Keeps the phase; `scheduleWrap` scales the rest of the cycle.
  void setRate(CycleRate rate) { rate_ = rate; }
  // Changes to the division `rate` as of the start of its current `span`, keeping the phase that
  // the cycle had there. Wraps since that line are undone.
  void setRateFromLine(CycleRate rate, const GridSpan& span);
  // Aims the rest of the cycle at the next line if quantized, else runs it at the rate.
  void scheduleWrap();

  CycleRate getRate() const { return rate_; }
  bool isQuantized() const { return rate_.isDivision() && settings_.isOn(ParameterId::quantize); }
  double getLengthFrames() const;
  // The frame on which the present cycle would have begun had it run at one speed.
  Frame findStartFrame() const;
  Frame getLastWrapFrame() const { return lastWrapFrame_; }
  Frame getNextWrapFrame() const { return nextWrapFrame_; }
  double getPhaseAt(Frame frame) const;
  PhaseRamp getPhaseRamp() const { return {frame_, phase_, phaseIncrement_, phaseStepCount_}; }

 private:
  // A stretch of time with one rate and no wrap.
  struct CycleRecord {
    CycleRate rate;
    Frame wrapFrame = kNoFrame;
    PhaseRamp ramp;
  };

  void scheduleWrapOnLine();
  double getGridPhase() const;

  const Clock& clock_;
  const Settings& settings_;
  CycleRate rate_;
  Frame frame_ = 0;
  double phase_ = 0;  // On frame_.
  double phaseIncrement_ = 0;
  std::uint32_t phaseStepCount_ = 0;
  Frame lastWrapFrame_ = -1;
  Frame nextWrapFrame_ = 0;
  RecentValues<CycleRecord> recentCycles_;
};

}  // namespace gatefold

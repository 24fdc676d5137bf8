#pragma once

#include "control/Clock.h"
#include "control/Settings.h"
#include "midi/MidiClockFollower.h"
#include "midi/MidiQueue.h"

namespace gatefold {

// Drives the clock when there is no host: from the BPM setting, or from MIDI clock.
class StandaloneTransport {
 public:
  StandaloneTransport(Clock& clock, const Settings& settings)
      : clock_(clock), settings_(settings) {}

  // Relates the current frame to the time stamps of MIDI events.
  void setEventTime(double timeSeconds);
  double getEventTime() const { return clock_.getSeconds() + eventTimeOffset_.value_or(0); }
  // Tells whether `event` was queued long ago, during a pause in the audio that has just ended.
  bool isEventStale(const MidiEvent& event) const;

  ClockChange followSettings();
  ClockChange handleClockMessage(const MidiEvent& event);
  // Makes the current frame the nearest bar line.
  ClockChange setDownbeat();
  ClockChange nudgeClock(double offsetSeconds);
  bool isMidiClockLocked() const;

 private:
  bool isFollowingMidiClock() const { return settings_.isOn(ParameterId::followMidiClock); }

  Clock& clock_;
  const Settings& settings_;
  MidiClockFollower follower_;
  int clockPort_ = kHostPort;
  double clockPortExpirySeconds_ = 0;
  // Stays set when the clock stops arriving, so that its last tempo carries on.
  bool isMidiClockDriving_ = false;
  // The user's downbeat and nudges, relative to the MIDI clock's position.
  double offsetBeats_ = 0;
  std::optional<double> eventTimeOffset_;
  bool hasJustResumed_ = false;
};

}  // namespace gatefold

#pragma once

#include "control/Sequencer.h"
#include "control/SharedState.h"
#include "control/StandaloneTransport.h"
#include "midi/MidiRouter.h"
#include "recording/Recorder.h"

namespace gatefold {

// Decides what should sound. Events change its inputs on the current frame, and `updateTarget` then
// resolves them together. Audio thread.
class Controller {
 public:
  explicit Controller(SharedState& shared) : shared_(shared) {}

  const Clock& getClock() const { return clock_; }
  void setSampleRate(double sampleRate);
  void advanceFrames(int frameCount) { clock_.advanceFrames(frameCount); }
  void setEventTime(double timeSeconds) { transport_.setEventTime(timeSeconds); }

  // Applies what other threads have sent, then the position. `host` is null in standalone.
  void takeInputs(const HostPosition* host);
  void handleHostMidi(MidiMessage message);
  void handleHostParameter(ParameterId id, double value);
  // The audio history was cleared, so a roll must capture again.
  void handleHistoryCleared();
  // Releases what `port` holds, or what any port holds.
  void releaseMidiPort(std::optional<int> port);

  // True if an event has arrived since the last update.
  bool needsUpdate() const { return needsUpdate_; }
  // True if the update must come before any further event, since a jump ends only earlier waits.
  bool hasJumped() const { return timelineEvents_.hasJumped; }
  VoiceTarget updateTarget(Deadline& deadline);

  Frame getCaptureEndFrame() const { return sequencer_.getCaptureEndFrame(); }
  // Call it after each block.
  void publishState();

 private:
  // Describes the last rendered frame.
  Snapshot createSnapshot() const;
  void syncSettings();
  void applyRestoredState(const PerformanceState& state);
  void handleTouch(const Touch& touch);
  void handleMidiEvent(const MidiEvent& event);
  void handleClockChange(const ClockChange& change);
  void handleSourcesChanged();
  void updateLatchPermission();
  std::optional<PadPoint> getRecordableDriver() const;

  SharedState& shared_;
  Clock clock_;
  Settings settings_;
  PressTracker presses_;
  PadSources sources_{presses_};
  Sequencer sequencer_{clock_, settings_, presses_};
  Player player_{clock_, settings_, sources_, shared_.parameters, shared_.player};
  Recorder recorder_{clock_, settings_, shared_.recorder, shared_.gestureHistory};
  MidiRouter midiRouter_{clock_, settings_, sources_, player_, shared_.parameters};
  StandaloneTransport transport_{clock_, settings_};

  std::uint32_t settingsRevision_ = 0;
  bool hasHost_ = false;
  bool needsUpdate_ = true;
  bool isSnapshotOutdated_ = true;
  TimelineEvents timelineEvents_;
  // A touch-down that the next update will log, unless it is lifted first.
  std::optional<PadPoint> unloggedPress_;
};

}  // namespace gatefold

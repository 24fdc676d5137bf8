#pragma once

#include "control/ParameterStore.h"
#include "control/Settings.h"
#include "control/Status.h"
#include "control/TimelineEvents.h"
#include "recording/GestureCursor.h"
#include "recording/RecordingTable.h"

namespace gatefold {

// Selects, starts and stops playback. Audio thread.
class Player {
 public:
  struct Intake {
    bool hasChanged = false;
    // Set if host state was restored. The Player has applied its own part of it.
    const PerformanceState* restoredState = nullptr;
  };

  Player(const Clock& clock, const Settings& settings, PadSources& sources,
         ParameterStore& parameters, PlayerChannel& channel)
      : clock_(clock),
        settings_(settings),
        parameters_(parameters),
        channel_(channel),
        cursor_(clock, sources) {}

  // Takes the table, the selection and the request that other threads have published.
  Intake takeRequests();
  void handleRequest(PlayRequest request);
  // Returns false if no recording has `assignment`.
  bool recallAssignment(MidiAssignment assignment);
  // After a restart, the position follows from the start beat, so that every bounce is the same.
  // Across another jump, playback carries on and keeps its position in the bar.
  void handleJump(double jumpBeats, bool isRestart);

  // Starts the selected recording if it is due, and sets the beat mode parameter to its mode.
  void startIfDue(TimelineEvents& events, Deadline& deadline);
  void advancePlayback(TimelineEvents& events, Deadline& deadline);

  bool isPlaying() const { return cursor_.getGesture() != nullptr; }
  bool isPlayOn() const { return isWaiting_ || isPlaying(); }
  // Writes every field but `latchedPoint`.
  void fillState(PerformanceState& state) const;
  void fillStatus(Status& status) const;

 private:
  void adoptTable(const RecordingTable& table);
  void restorePlayback(const PerformanceState& state);
  const Gesture* findGesture(RecordingHandle handle) const;
  void startGesture(const Gesture& gesture, double startBeat);
  void stopGesture();
  void setPlayingHandle(RecordingHandle handle);

  const Clock& clock_;
  const Settings& settings_;
  ParameterStore& parameters_;
  PlayerChannel& channel_;
  GestureCursor cursor_;
  const RecordingTable* table_ = nullptr;
  std::uint32_t restoreCount_ = 0;
  RecordingHandle selectedHandle_ = kNoRecording;
  bool isWaiting_ = false;
  bool isRequestNew_ = false;
  double startBeat_ = 0;
};

}  // namespace gatefold

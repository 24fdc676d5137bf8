#pragma once

#include "control/TapTempo.h"
#include "host/BlockProcessor.h"
#include "host/ParameterReporter.h"
#include "midi/MidiDevices.h"
#include "recording/RecordingCatalog.h"
#include "recording/TakeStore.h"

namespace gatefold {

// The parts of an Engine, which the Engine*.cpp files share.
struct Engine::Components {
  SharedState shared;
  BlockProcessor processor{shared};
  MidiDevices midiDevices{shared.midiEvents, shared.midiLearn};
  ParameterReporter reporter;
  // Set by the uses that neither a parameter nor the selection records.
  std::atomic<bool> hasBeenUsed = false;

  // Guards `catalog`, `takes` and `tapTempo`.
  Mutex mutex;
  RecordingCatalog catalog{shared.player};
  TakeStore takes{shared.recorder};
  TapTempo tapTempo;

  // The UI thread takes only these two, so it never waits for a recording to be encoded.
  Mutex touchMutex;
  Mutex snapshotMutex;

  Snapshot readSnapshot() {
    const std::lock_guard lock(snapshotMutex);
    return shared.snapshots.readSnapshot();
  }

  // Lock-free.
  void setParameter(ParameterId id, double value) {
    shared.parameters.setValue(id, value);
    if (id == ParameterId::play && std::isfinite(value)) {
      shared.player.request.putValue(toPlayRequest(value >= 0.5));
    }
  }
};

}  // namespace gatefold

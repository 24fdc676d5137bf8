// Engine's host state.

#include "host/EngineComponents.h"

namespace gatefold {

std::vector<std::uint8_t> Engine::saveState() {
  const std::lock_guard lock(components_->mutex);
  const RecordingCatalog& catalog = components_->catalog;
  PerformanceState performance = components_->readSnapshot().performance;
  const bool isRestorePending = performance.restoreCount != catalog.getRestoredState().restoreCount;
  if (isRestorePending) performance = catalog.getRestoredState();

  // The parameters are current even while no audio runs, so they override `performance`.
  HostState state;
  state.parameters = readParameters();
  state.midiInputs = components_->midiDevices.getSettings();
  state.selectedRecordingId = catalog.findId(components_->shared.player.selectedHandle);
  state.isPlayOn = state.parameters[toIndex(ParameterId::play)] != 0;
  if (state.isPlayOn) state.playbackStartBeat = performance.playbackStartBeat;
  if (state.parameters[toIndex(ParameterId::latch)] != 0) {
    state.latchedPoint = performance.latchedPoint;
  }
  state.recordings = catalog.getRecordingsToSave();
  state.takes = components_->takes.readTakes();
  return encodeHostState(state);
}

bool Engine::restoreState(std::span<const std::uint8_t> state) {
  std::optional<HostState> decoded = decodeHostState(state);
  if (!decoded) return false;

  const std::lock_guard lock(components_->mutex);
  components_->hasBeenUsed = true;
  components_->shared.player.request.putValue(PlayRequest::none);
  decoded->parameters[toIndex(ParameterId::play)] = decoded->isPlayOn ? 1 : 0;
  for (const ParameterInfo& info : kParameters) {
    components_->shared.parameters.setValue(info.id, decoded->parameters[toIndex(info.id)]);
  }
  for (const MidiInputSetting& input : decoded->midiInputs) {
    components_->midiDevices.setEnabled(input.deviceId, input.isEnabled);
  }
  components_->takes.restoreTakes(std::move(decoded->takes));

  RecordingCatalog& catalog = components_->catalog;
  catalog.restoreState(std::move(decoded->recordings), decoded->selectedRecordingId,
                       {catalog.getRestoredState().restoreCount + 1, decoded->latchedPoint,
                        decoded->isPlayOn, decoded->playbackStartBeat});
  return true;
}

}  // namespace gatefold

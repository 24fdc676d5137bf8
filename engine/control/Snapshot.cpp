#include "control/Snapshot.h"

#include <algorithm>
#include <cmath>

namespace gatefold {

Snapshot SnapshotChannel::readSnapshot() {
  // Read first, so that a snapshot is never extrapolated past the update that replaces it.
  const auto renderedFrameCount = static_cast<double>(renderedFrameCount_.load());
  Snapshot snapshot = snapshots_.readValue();
  Status& status = snapshot.status;
  const double frames = std::max(0.0, renderedFrameCount - status.renderedFrameCount);
  const double beats = frames * snapshot.slopes.beats;

  status.renderedFrameCount += frames;
  status.inputLevel = inputLevel_;
  status.phase += frames * snapshot.slopes.phase;
  status.x = std::clamp(status.x + frames * snapshot.slopes.x, 0.0, 1.0);
  status.y = std::clamp(status.y + frames * snapshot.slopes.y, 0.0, 1.0);
  status.depth += frames * snapshot.slopes.depth;
  status.beatInBar = std::fmod(status.beatInBar + beats, status.beatsPerBar);
  if (status.isPlaying) status.playbackBeat += beats;
  if (status.isRecording) status.recordedBeats += beats;
  snapshot.elapsedBeats += beats;
  return snapshot;
}

}  // namespace gatefold

#pragma once

#include <optional>

namespace gatefold {

// What happened on the timeline since the last control update.
struct TimelineEvents {
  bool hasJumped = false;
  // The host started, state was restored or the history was cleared: only silence lies behind.
  bool hasRestarted = false;
  // Playback began a pass.
  bool hasPassBegun = false;
  // The bar line as of which a late recall began its pass.
  std::optional<double> latePassBeat;
};

}  // namespace gatefold

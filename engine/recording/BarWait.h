#pragma once

#include "control/Clock.h"
#include "control/Deadline.h"
#include "control/Settings.h"

namespace gatefold {

// Returns the beat as of which Record or Play starts on the current frame. If it must wait for the
// bar line instead, schedules an update there and returns nothing.
inline std::optional<double> findStartBeat(const Clock& clock, const Settings& settings,
                                           LineRule rule, Deadline& deadline) {
  if (!settings.isOn(ParameterId::quantize)) return clock.getBeat();
  const GridSpan bar = clock.findBar();
  if (clock.isLineDue(bar, rule)) return bar.startBeat;
  deadline.scheduleUpdate(clock.findFrame(bar.endBeat));
  return std::nullopt;
}

}  // namespace gatefold

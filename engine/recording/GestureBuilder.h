#pragma once

#include <span>

#include "recording/Recording.h"

namespace gatefold {

// Builds the gesture that was played for `durationBeats` from `startBeats`, trimmed or padded to
// whole bars and thinned to the point limits. `samples` is sorted; it may be empty or begin before
// `startBeats`. Allocates, so it is not for the audio thread.
Gesture buildGesture(std::span<const GestureSample> samples, double startBeats,
                     double durationBeats, BeatMode beatMode);

}  // namespace gatefold

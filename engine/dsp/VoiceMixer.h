#pragma once

#include "dsp/Voice.h"

namespace gatefold {

// Crossfades between the dry input and the voice of each engage.
class VoiceMixer {
 public:
  VoiceMixer() = default;
  explicit VoiceMixer(double sampleRate) : glideFrames_(getFullFadeFrames(sampleRate)) {}

  // Returns the frame on which the next fade ends. The caller must state the target again then.
  Frame followTarget(const VoiceTarget& target, Frame frame);
  // `history` must already hold `input`. While disengaged, returns `input` itself.
  ChannelPointers render(const ChannelPointers& input, const AudioHistory& history, Segment segment,
                         ChannelBuffers& buffers);

 private:
  int glideFrames_ = 1;
  FadeStack<Voice> voices_;
};

}  // namespace gatefold

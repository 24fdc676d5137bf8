#pragma once

#include "dsp/FadeStack.h"
#include "dsp/Glide.h"
#include "dsp/VoiceTarget.h"

namespace gatefold {

// The sound of one engage: a read head times the envelope's gain, mixed with the live input.
class Voice {
 public:
  // The dry voice.
  Voice() = default;
  // Starts at `target`, without a glide.
  Voice(const VoiceTarget& target, Frame frame, int glideFrames);

  std::uint64_t getId() const { return id_; }
  // Starts a fade or a glide for each part of `target` that does not continue the present sound.
  void followTarget(const VoiceTarget& target, Frame frame);
  Frame findNextFadeEnd() const;
  ChannelPointers render(const AudioHistory& history, Segment segment, ChannelBuffers& buffers);

 private:
  void followEnvelope(const VoiceTarget& target, Frame frame);

  std::uint64_t id_ = kDryVoiceId;
  int glideFrames_ = 1;
  FadeStack<ReadHead> heads_;
  FadeStack<Envelope> envelopes_;
  Glide depth_;
  Glide mix_;
};

}  // namespace gatefold

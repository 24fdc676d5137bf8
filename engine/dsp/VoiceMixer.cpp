#include "dsp/VoiceMixer.h"

namespace gatefold {

Frame VoiceMixer::followTarget(const VoiceTarget& target, Frame frame) {
  voices_.removeCoveredLayers(frame);
  if (voices_.getTop().getId() != target.voiceId) {
    voices_.pushLayer(Voice(target, frame, glideFrames_), {frame, target.fadeFrames});
  }
  Voice& voice = voices_.getTop();
  if (voice.getId() != target.voiceId || voice.getId() == kDryVoiceId) {
    return voices_.findNextFadeEnd();
  }
  voice.followTarget(target, frame);
  return std::min(voices_.findNextFadeEnd(), voice.findNextFadeEnd());
}

ChannelPointers VoiceMixer::render(const ChannelPointers& input, const AudioHistory& history,
                                   Segment segment, ChannelBuffers& buffers) {
  if (!voices_.isFading() && voices_.getTop().getId() == kDryVoiceId) return input;
  return voices_.mixLayers(
      segment, kMaxChannelCount, buffers,
      [&](Voice& voice, ChannelBuffers& output) { return voice.render(history, segment, output); });
}

}  // namespace gatefold

#include "dsp/Voice.h"

namespace gatefold {

Voice::Voice(const VoiceTarget& target, Frame frame, int glideFrames)
    : id_(target.voiceId),
      glideFrames_(glideFrames),
      heads_(target.head),
      envelopes_(target.envelope),
      depth_(frame, target.depth, glideFrames),
      mix_(frame, target.mix, glideFrames) {}

void Voice::followTarget(const VoiceTarget& target, Frame frame) {
  heads_.removeCoveredLayers(frame);
  if (heads_.getTop() != target.head) heads_.pushLayer(target.head, {frame, target.headFadeFrames});
  followEnvelope(target, frame);
  depth_.setTarget(frame, target.depth, target.depthSlope);
  mix_.setTarget(frame, target.mix);
}

void Voice::followEnvelope(const VoiceTarget& target, Frame frame) {
  envelopes_.removeCoveredLayers(frame);
  Envelope& sounding = envelopes_.getTop();
  if (sounding.phaseStepCount != target.envelope.phaseStepCount) {
    envelopes_.pushLayer(target.envelope, {frame, target.fadeFrames});
  } else if (sounding.shape != target.envelope.shape) {
    envelopes_.pushLayer(target.envelope, {frame, glideFrames_});
  } else {
    sounding = target.envelope;
  }
}

Frame Voice::findNextFadeEnd() const {
  return std::min(heads_.findNextFadeEnd(), envelopes_.findNextFadeEnd());
}

ChannelPointers Voice::render(const AudioHistory& history, Segment segment,
                              ChannelBuffers& buffers) const {
  const ChannelPointers live = ReadHead().readSamples(history, segment, buffers);
  if (id_ == kDryVoiceId) return live;

  ChannelBuffers levelBuffers;
  const float* const levels = envelopes_.mixLayers(
      segment, 1, levelBuffers, [&](const Envelope& envelope, ChannelBuffers& output) {
        envelope.render(segment, output[0]);
        return getPointers(output);
      })[0];
  SegmentBuffer depths;
  SegmentBuffer mixes;
  depth_.render(segment, depths);
  mix_.render(segment, mixes);

  SegmentBuffer wetGains;
  SegmentBuffer dryGains;
  for (int i = 0; i < segment.frameCount; i += kLaneCount) {
    const FloatVector gain = 1 - loadVector(&depths[i]) * (1 - loadVector(levels + i));
    const FloatVector mix = clampToUnitRange(loadVector(&mixes[i]));
    storeVector(&wetGains[i], clampToUnitRange(gain) * mix);
    storeVector(&dryGains[i], 1 - mix);
  }

  const ChannelPointers wet = heads_.mixLayers(segment, history.getChannelCount(), buffers,
                                               [&](const ReadHead& head, ChannelBuffers& output) {
                                                 return head.readSamples(history, segment, output);
                                               });
  for (int channel = 0; channel < history.getChannelCount(); ++channel) {
    const float* const wetSamples = wet[channel];
    const float* const liveSamples = live[channel];
    for (int i = 0; i < segment.frameCount; i += kLaneCount) {
      storeVector(&buffers[channel][i], loadVector(wetSamples + i) * loadVector(&wetGains[i]) +
                                            loadVector(liveSamples + i) * loadVector(&dryGains[i]));
    }
  }
  return getPointers(buffers);
}

}  // namespace gatefold

#include "dsp/Voice.h"

#include <utility>

namespace gatefold {
namespace {

struct GainInputs {
  ChannelPointers live;
  ChannelPointers wet;
  const float* attenuations;
  int frameCount;
};

struct GainControls {
  FloatVector wetDepth;  // depth * mix.
  FloatVector mix;
};

// `getControls(index)` is called once for each vector, in order. `output` may hold `inputs.wet`.
template <typename GetControls>
void applyGain(GainInputs inputs, ChannelBuffers& output, GetControls getControls) {
  for (int i = 0; i < inputs.frameCount; i += kLaneCount) {
    const auto [wetDepth, mix] = getControls(i);
    // mix * (1 - depth * attenuation), limited so that an approximation error cannot amplify.
    const FloatVector wetGain =
        getMinimum(mix, mix - wetDepth * loadVector(inputs.attenuations + i));
    for (int channel = 0; channel < kMaxChannelCount; ++channel) {
      storeVector(&output[channel][i], loadVector(inputs.wet[channel] + i) * wetGain +
                                           loadVector(inputs.live[channel] + i) * (1 - mix));
    }
  }
}

}  // namespace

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
  if (sounding.getPhase().stepCount != target.envelope.getPhase().stepCount) {
    envelopes_.pushLayer(target.envelope, {frame, target.fadeFrames});
  } else if (sounding.getShape() != target.envelope.getShape()) {
    envelopes_.pushLayer(target.envelope, {frame, glideFrames_});
  } else {
    sounding = target.envelope;
  }
}

Frame Voice::findNextFadeEnd() const {
  return std::min(heads_.findNextFadeEnd(), envelopes_.findNextFadeEnd());
}

ChannelPointers Voice::render(const AudioHistory& history, Segment segment,
                              ChannelBuffers& buffers) {
  const ChannelPointers live = history.getSamples(segment.startFrame);
  if (id_ == kDryVoiceId) return live;

  const auto renderEnvelope = [&](Envelope& envelope, ChannelBuffers& output) {
    envelope.renderAttenuation(segment, output[0]);
    return getPointers(output);
  };
  const auto renderHead = [&](const ReadHead& head, ChannelBuffers& output) {
    return head.readSamples(history, segment, output);
  };
  ChannelBuffers envelopeBuffers;
  const GainInputs inputs{live, heads_.mixLayers(segment, kMaxChannelCount, buffers, renderHead),
                          envelopes_.mixLayers(segment, 1, envelopeBuffers, renderEnvelope)[0],
                          segment.frameCount};

  if (depth_.isSettled(segment.startFrame) && mix_.isSettled(segment.startFrame)) {
    const auto mix = static_cast<float>(mix_.getTarget(segment.startFrame));
    const auto slope = static_cast<float>(mix * depth_.getTargetSlope());
    FloatVector wetDepth =
        static_cast<float>(mix * depth_.getTarget(segment.startFrame)) + kLaneIndices * slope;
    applyGain(inputs, buffers, [&](int) {
      return GainControls{std::exchange(wetDepth, wetDepth + slope * kLaneCount), broadcast(mix)};
    });
  } else {
    SegmentBuffer depths;
    SegmentBuffer mixes;
    depth_.render(segment, depths);
    mix_.render(segment, mixes);
    applyGain(inputs, buffers, [&](int index) {
      const FloatVector mix = clampToUnitRange(loadVector(&mixes[index]));
      return GainControls{clampToUnitRange(loadVector(&depths[index])) * mix, mix};
    });
  }
  return getPointers(buffers);
}

}  // namespace gatefold

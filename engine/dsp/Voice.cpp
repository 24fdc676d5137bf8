#include "dsp/Voice.h"

#include <utility>

namespace gatefold {
namespace {

struct GainInputs {
  ChannelPointers live;
  ChannelPointers wet;
  const float* levels;
  int frameCount;
};

struct GainControls {
  FloatVector depth;
  FloatVector mix;
};

// `getControls(index)` is called once for each vector, in order. `output` may hold `inputs.wet`.
template <typename GetControls>
void applyGain(GainInputs inputs, ChannelBuffers& output, GetControls getControls) {
  for (int i = 0; i < inputs.frameCount; i += kLaneCount) {
    const auto [depth, mix] = getControls(i);
    const FloatVector gain = clampToUnitRange(1 - depth * (1 - loadVector(inputs.levels + i)));
    for (int channel = 0; channel < kMaxChannelCount; ++channel) {
      storeVector(&output[channel][i], loadVector(inputs.wet[channel] + i) * (gain * mix) +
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
    envelope.render(segment, output[0]);
    return getPointers(output);
  };
  const auto renderHead = [&](const ReadHead& head, ChannelBuffers& output) {
    return head.readSamples(history, segment, output);
  };
  ChannelBuffers levelBuffers;
  const GainInputs inputs{live, heads_.mixLayers(segment, kMaxChannelCount, buffers, renderHead),
                          envelopes_.mixLayers(segment, 1, levelBuffers, renderEnvelope)[0],
                          segment.frameCount};

  if (depth_.isSettled(segment.startFrame) && mix_.isSettled(segment.startFrame)) {
    const auto slope = static_cast<float>(depth_.getTargetSlope());
    const FloatVector mix = broadcast(static_cast<float>(mix_.getTarget(segment.startFrame)));
    FloatVector depth =
        static_cast<float>(depth_.getTarget(segment.startFrame)) + kLaneIndices * slope;
    applyGain(inputs, buffers, [&](int) {
      return GainControls{std::exchange(depth, depth + slope * kLaneCount), mix};
    });
  } else {
    SegmentBuffer depths;
    SegmentBuffer mixes;
    depth_.render(segment, depths);
    mix_.render(segment, mixes);
    applyGain(inputs, buffers, [&](int index) {
      return GainControls{loadVector(&depths[index]), clampToUnitRange(loadVector(&mixes[index]))};
    });
  }
  return getPointers(buffers);
}

}  // namespace gatefold

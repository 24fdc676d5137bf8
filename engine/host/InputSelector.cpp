#include "host/InputSelector.h"

#include "dsp/Fade.h"

namespace gatefold {

void InputSelector::prepare(double sampleRate, int channelCount) {
  demoLoop_.prepare(sampleRate);
  channelCount_ = channelCount;
  fadeFrames_ = getFullFadeFrames(sampleRate);
  hasRendered_ = false;
}

void InputSelector::chooseInput(Frame frame, bool isDemoLoopEnabled, bool isInputMuted) {
  const double deviceGain = isDemoLoopEnabled || isInputMuted ? 0 : 1;
  const double demoGain = isDemoLoopEnabled ? 1 : 0;
  if (hasRendered_) {
    deviceGain_.setTarget(frame, deviceGain);
    demoGain_.setTarget(frame, demoGain);
  } else {
    deviceGain_ = Glide(frame, deviceGain, fadeFrames_);
    demoGain_ = Glide(frame, demoGain, fadeFrames_);
  }
}

ChannelPointers InputSelector::render(const ChannelPointers& deviceInput, const Clock& clock,
                                      int frameCount, ChannelBuffers& buffers) {
  hasRendered_ = true;
  const Segment segment{clock.getFrame(), frameCount};
  const bool isDemoSilent = demoGain_.isSettledAt(segment.startFrame, 0);
  if (isDemoSilent && deviceGain_.isSettledAt(segment.startFrame, 1)) return deviceInput;

  buffers = {};
  if (!isDemoSilent) {
    const std::array outputs = {buffers[0].data(), buffers[1].data()};
    demoLoop_.render(outputs.data(), channelCount_, frameCount, clock.getBeat(),
                     clock.getBeatsPerFrame());
  }
  SegmentBuffer deviceGains;
  SegmentBuffer demoGains;
  deviceGain_.render(segment, deviceGains);
  demoGain_.render(segment, demoGains);
  for (int channel = 0; channel < channelCount_; ++channel) {
    for (int i = 0; i < frameCount; ++i) {
      buffers[channel][i] =
          buffers[channel][i] * demoGains[i] + deviceInput[channel][i] * deviceGains[i];
    }
  }
  return getPointers(buffers);
}

}  // namespace gatefold

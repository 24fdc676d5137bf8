#pragma once

#include "control/Clock.h"
#include "demo/DemoLoop.h"
#include "dsp/Glide.h"

namespace gatefold {

// Fades between what feeds the effect: the device's input, the demo loop or silence.
class InputSelector {
 public:
  void prepare(double sampleRate, int channelCount);
  // The first choice after `prepare` applies without a fade, so muted input is never heard.
  void chooseInput(Frame frame, bool isDemoLoopEnabled, bool isInputMuted);
  // Returns `deviceInput` itself while it is the only source.
  ChannelPointers render(const ChannelPointers& deviceInput, const Clock& clock, int frameCount,
                         ChannelBuffers& buffers);

 private:
  DemoLoop demoLoop_;
  Glide deviceGain_;
  Glide demoGain_;
  int channelCount_ = 0;
  int fadeFrames_ = 1;
  bool hasRendered_ = false;
};

}  // namespace gatefold

#include "tests/support/TestHost.h"

namespace gatefold::test {

float getConstantSample(std::int64_t /*frame*/) {
  return 1;
}

float getSineSample(std::int64_t frame) {
  return static_cast<float>(0.5 * std::sin(0.0171 * static_cast<double>(frame)));
}

void TestHost::prepareEngine(double newSampleRate, int newChannelCount) {
  frame = std::llround(static_cast<double>(frame) * newSampleRate / sampleRate);
  sampleRate = newSampleRate;
  channelCount = newChannelCount;
  engine.prepare(sampleRate, channelCount);
}

Signal TestHost::createInput(int frameCount) const {
  Signal input(frameCount);
  for (int offset = 0; inputSignal && offset < frameCount; ++offset)
    input[offset] = inputSignal(frame + offset);
  return input;
}

Signal TestHost::renderBlock(int frameCount, const std::function<void()>& applyEvents) {
  const Signal input = createInput(frameCount);
  // NaN shows any frame that the engine leaves unwritten.
  std::vector<Signal> outputs(channelCount, isInPlace ? input : Signal(frameCount, NAN));
  AudioBlock block{.frameCount = frameCount};
  for (int channel = 0; channel < channelCount; ++channel) {
    block.outputs[channel] = outputs[channel].data();
    if (inputSignal) block.inputs[channel] = isInPlace ? outputs[channel].data() : input.data();
  }
  const HostPosition position = {
      .isPlaying = true, .bpm = kBpm, .beat = static_cast<double>(frame) * kBpm / 60 / sampleRate};

  engine.beginBlock(block, isStandalone ? nullptr : &position);
  applyEvents();
  engine.endBlock();
  frame += frameCount;
  return outputs.front();
}

Signal TestHost::renderBeats(double beatCount) {
  const auto frameCount = static_cast<int>(std::lround(beatCount * 60 / kBpm * sampleRate));
  Signal output;
  for (int offset = 0; offset < frameCount; offset += kBlockSize) {
    const Signal block = renderBlock(std::min(kBlockSize, frameCount - offset));
    output.insert(output.end(), block.begin(), block.end());
  }
  return output;
}

void TestHost::sendHostMidi(const Bytes& bytes) {
  renderBlock(0, [&] { engine.applyMidiBytes(0, bytes); });
}

void TestHost::latchZone(int zoneIndex, double y) {
  engine.setParameter(ParameterId::latch, 1);
  pressZone(zoneIndex, y);
  liftFinger();
}

}  // namespace gatefold::test

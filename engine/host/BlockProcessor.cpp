#include "host/BlockProcessor.h"

namespace gatefold {
namespace {

constexpr double kLevelDecaySeconds = 0.3;
// A lower level becomes 0, so that it is never denormal.
constexpr float kMinInputLevel = 1e-6F;

}  // namespace

void BlockProcessor::prepare(double sampleRate, int channelCount) {
  controller_.setSampleRate(sampleRate);
  controller_.handleHistoryCleared();
  history_.prepare(sampleRate, channelCount);
  inputSelector_.prepare(sampleRate, channelCount);
  mixer_ = VoiceMixer(sampleRate);
  levelDecayPerFrame_ = static_cast<float>(1 / (kLevelDecaySeconds * sampleRate));
}

void BlockProcessor::beginBlock(const AudioBlock& block, const HostPosition* host) {
  block_ = block;
  renderedFrameCount_ = 0;
  if (shared_.resetRequest.takeValue()) {
    history_.clearAudio();
    mixer_ = VoiceMixer(controller_.getClock().getSampleRate());
    controller_.handleHistoryCleared();
    controller_.releaseMidiPort(std::nullopt);
  }
  if (const bool isBypassed = shared_.isBypassed; isBypassed != isBypassed_) {
    isBypassed_ = isBypassed;
    nextUpdateFrame_ = getFrame();
  }
  inputSelector_.chooseInput(getFrame(), shared_.isDemoLoopEnabled, shared_.isInputMuted);
  controller_.takeInputs(host);
  if (controller_.hasJumped()) updateControl();
}

void BlockProcessor::applyMidiBytes(std::int64_t frameOffset, std::span<const std::uint8_t> bytes) {
  renderUntil(frameOffset);
  for (const std::uint8_t byte : bytes) {
    if (const auto message = byteParser_.parseByte(byte)) controller_.handleHostMidi(*message);
  }
}

void BlockProcessor::applyMidiWords(std::int64_t frameOffset,
                                    std::span<const std::uint32_t> umpWords) {
  renderUntil(frameOffset);
  for (const std::uint32_t word : umpWords) {
    if (const auto message = umpParser_.parseWord(word)) controller_.handleHostMidi(*message);
  }
}

void BlockProcessor::applyParameter(std::int64_t frameOffset, ParameterId id, double value) {
  renderUntil(frameOffset);
  controller_.handleHostParameter(id, value);
}

void BlockProcessor::endBlock() {
  renderUntil(block_.frameCount);
  controller_.publishState();
  shared_.snapshots.publishProgress(getFrame(), inputLevel_);
}

void BlockProcessor::renderUntil(std::int64_t frameOffset) {
  const Frame endOffset = std::min<Frame>(frameOffset, block_.frameCount);
  while (renderedFrameCount_ < endOffset) {
    if (controller_.needsUpdate() || getFrame() >= nextUpdateFrame_) updateControl();
    renderSegment(
        static_cast<int>(std::min({endOffset - renderedFrameCount_, nextUpdateFrame_ - getFrame(),
                                   Frame{kMaxSegmentFrames}})));
  }
}

void BlockProcessor::updateControl() {
  Deadline deadline(getFrame());
  VoiceTarget target = controller_.updateTarget(deadline);
  if (isBypassed_) target.voiceId = kDryVoiceId;
  history_.holdAudio(controller_.getCaptureEndFrame());
  deadline.scheduleUpdate(mixer_.followTarget(target, getFrame()));
  nextUpdateFrame_ = deadline.getFrame();
}

void BlockProcessor::renderSegment(int frameCount) {
  const int channelCount = history_.getChannelCount();
  ChannelPointers deviceInput{};
  for (int channel = 0; channel < channelCount; ++channel) {
    const float* const samples = block_.inputs[channel];
    deviceInput[channel] = samples == nullptr ? kSilence.data() : samples + renderedFrameCount_;
  }

  ChannelBuffers inputBuffers;
  const ChannelPointers input =
      inputSelector_.render(deviceInput, controller_.getClock(), frameCount, inputBuffers);
  const float peak = history_.appendInput(input, frameCount);
  const float decayedLevel =
      inputLevel_ * (1 - levelDecayPerFrame_ * static_cast<float>(frameCount));
  inputLevel_ = std::max(peak, decayedLevel);
  if (inputLevel_ < kMinInputLevel) inputLevel_ = 0;

  ChannelBuffers outputBuffers;
  const ChannelPointers output =
      mixer_.render(input, history_, {getFrame(), frameCount}, outputBuffers);
  for (int channel = 0; channel < channelCount; ++channel) {
    std::memmove(block_.outputs[channel] + renderedFrameCount_, output[channel],
                 sizeof(float) * static_cast<std::size_t>(frameCount));
  }
  renderedFrameCount_ += frameCount;
  controller_.advanceFrames(frameCount);
}

}  // namespace gatefold

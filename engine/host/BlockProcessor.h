#pragma once

#include <span>

#include "control/Controller.h"
#include "dsp/VoiceMixer.h"
#include "host/InputSelector.h"
#include "midi/MidiByteParser.h"
#include "midi/UmpParser.h"

namespace gatefold {

// Renders blocks, split into segments at events and at the frames that the controller schedules.
// Engine documents the public methods.
class BlockProcessor {
 public:
  explicit BlockProcessor(SharedState& shared) : shared_(shared), controller_(shared) {}

  void prepare(double sampleRate, int channelCount);
  void setBlockTime(double timeSeconds) { controller_.setEventTime(timeSeconds); }
  void beginBlock(const AudioBlock& block, const HostPosition* host);
  void applyMidiBytes(std::int64_t frameOffset, std::span<const std::uint8_t> bytes);
  void applyMidiWords(std::int64_t frameOffset, std::span<const std::uint32_t> umpWords);
  void applyParameter(std::int64_t frameOffset, ParameterId id, double value);
  void endBlock();

 private:
  Frame getFrame() const { return controller_.getClock().getFrame(); }
  void renderUntil(std::int64_t frameOffset);
  void updateControl();
  void renderSegment(int frameCount);

  SharedState& shared_;
  Controller controller_;
  InputSelector inputSelector_;
  AudioHistory history_;
  VoiceMixer mixer_;
  MidiByteParser byteParser_;
  UmpParser umpParser_;

  AudioBlock block_;
  int renderedFrameCount_ = 0;  // Within block_.
  Frame nextUpdateFrame_ = 0;
  bool isBypassed_ = false;
  float inputLevel_ = 0;
  float levelDecayPerFrame_ = 0;
};

}  // namespace gatefold

#pragma once

#include "dsp/MirroredRing.h"

namespace gatefold {

// The longest cycle that Roll plays.
inline constexpr double kMaxRollSeconds = 2.005;

// The recent input, and the audio that a roll holds for as long as it lasts.
//
// A capture copies nothing. The roll reads the recent ring until its audio is about to be
// overwritten; each write then moves as many held frames to the archive as it adds to the ring.
class AudioHistory {
 public:
  // Clears the audio, and allocates if the format changes.
  void prepare(double sampleRate, int channelCount);
  int getChannelCount() const { return channelCount_; }

  // Appends `input`, with non-finite and denormal samples replaced by 0. Returns its peak, at
  // most 1.
  float appendInput(const ChannelPointers& input, int frameCount);
  // Makes all audio appended so far read as silence.
  void clearAudio();
  // Keeps the longest slice that ends on `endFrame`, which may be one such slice in the past, or in
  // the future. The audio held before stays readable for as long as it can still be fading out.
  void holdAudio(Frame endFrame);

  // Returns kMaxSegmentFrames frames. Those that are neither recent nor held are arbitrary. Mono is
  // returned as two equal channels, so that the effect has one loop for both formats.
  ChannelPointers getSamples(Frame startFrame) const;

 private:
  void allocateRings(double sampleRate, int channelCount);
  void archiveHeldFrames(Frame startFrame, Frame endFrame);

  MirroredRing recent_;
  MirroredRing archive_;
  double sampleRate_ = 0;
  int channelCount_ = 0;
  int maxSliceFrames_ = 0;
  int marginFrames_ = 0;
  int archiveAgeFrames_ = 0;  // A held frame is copied to the archive at this age.
  int recentAgeFrames_ = 0;   // A frame is read from the recent ring up to this age.
  Frame firstFrame_ = 0;
  Frame endFrame_ = 0;
  Frame heldStartFrame_ = 0;
  Frame heldEndFrame_ = 0;
};

}  // namespace gatefold

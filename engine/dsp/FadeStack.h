#pragma once

#include <algorithm>
#include <array>

#include "dsp/Fade.h"

namespace gatefold {

// Layers that each fade in over the mix of those below. The weights always sum to 1, and a fade
// that begins during another leaves it running, so no sequence of steps causes a discontinuity.
template <typename Layer>
class FadeStack {
 public:
  FadeStack() = default;
  explicit FadeStack(const Layer& layer) { entries_[0].layer = layer; }

  Layer& getTop() { return entries_[size_ - 1].layer; }
  const Layer& getTop() const { return entries_[size_ - 1].layer; }
  bool isFading() const { return size_ > 1; }

  // Does nothing if the stack is full. The caller tries again on `findNextFadeEnd()`.
  void pushLayer(const Layer& layer, Fade fade) {
    const bool isTopInaudible =
        isFading() && entries_[size_ - 1].fade.startFrame == fade.startFrame;
    if (isTopInaudible) --size_;
    if (size_ < kCapacity) entries_[size_++] = {layer, fade};
  }

  // Removes the layers that a finished fade covers.
  void removeCoveredLayers(Frame frame) {
    for (int index = size_ - 1; index > 0; --index) {
      if (entries_[index].fade.getEndFrame() > frame) continue;
      std::copy(entries_.begin() + index, entries_.begin() + size_, entries_.begin());
      size_ -= index;
      return;
    }
  }

  Frame findNextFadeEnd() const {
    Frame endFrame = kNoFrame;
    for (int index = 1; index < size_; ++index) {
      endFrame = std::min(endFrame, entries_[index].fade.getEndFrame());
    }
    return endFrame;
  }

  // `renderLayer(layer, buffers)` returns a layer's samples, which need not be in `buffers`.
  template <typename RenderLayer>
  ChannelPointers mixLayers(Segment segment, int channelCount, ChannelBuffers& buffers,
                            RenderLayer renderLayer) {
    ChannelPointers mix = renderLayer(entries_[0].layer, buffers);
    for (int index = 1; index < size_; ++index) {
      ChannelBuffers layerBuffers;
      SegmentBuffer weights;
      const ChannelPointers incoming = renderLayer(entries_[index].layer, layerBuffers);
      entries_[index].fade.renderWeights(segment, weights);
      for (int channel = 0; channel < channelCount; ++channel) {
        crossfade(mix[channel], incoming[channel], weights, segment.frameCount,
                  buffers[channel].data());
      }
      mix = getPointers(buffers);
    }
    return mix;
  }

 private:
  static constexpr int kCapacity = 6;

  struct Entry {
    Layer layer;
    Fade fade;
  };

  std::array<Entry, kCapacity> entries_{};
  int size_ = 1;
};

}  // namespace gatefold

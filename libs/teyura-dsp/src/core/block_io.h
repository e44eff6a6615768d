#pragma once

#include "audio_block.h"

namespace teyura::dsp {

template <typename Sample>
struct ChannelPair {
  ChannelPair operator+(size_t frames) const { return {left + frames, right + frames}; }

  Sample* left;
  Sample* right;
};

using InputChannels = ChannelPair<const float>;
using OutputChannels = ChannelPair<float>;

/// Returns the peak magnitude, which is not finite if any sample is not. Touches exactly
/// `frameCount` frames, because a host's buffers have no padding. The compiler's own unrolling is
/// off, because its set-up outweighs a short block.
inline float copyAndMeasurePeak(InputChannels from, OutputChannels to, size_t frameCount) {
  Float4 peak{};
  size_t frame = 0;
  const auto copyInGroups = [&](size_t vectorCount) {
#pragma GCC unroll 1
    while (frame + vectorCount * kLaneCount <= frameCount) {
      for (size_t vector = 0; vector < vectorCount; ++vector, frame += kLaneCount) {
        const Stereo4 frames{loadVector(from.left + frame), loadVector(from.right + frame)};
        storeVector(to.right + frame, frames.right);
        storeVector(to.left + frame, frames.left);
        peak = maxMagnitude(peak, rectify(frames));
      }
    }
  };
  copyInGroups(4);
  copyInGroups(1);
#pragma GCC unroll 1
  for (; frame < frameCount; ++frame) {
    const Float4 channels{from.left[frame], from.right[frame]};
    to.right[frame] = channels[1];
    to.left[frame] = channels[0];
    peak = maxMagnitude(peak, abs(channels));
  }
  return reduceMaxMagnitude(peak);
}

/// Fills `block` and returns its peak magnitude.
inline float readBlock(InputChannels input, AudioBlock& block) {
  return copyAndMeasurePeak(input, {block.left.values, block.right.values}, block.frameCount);
}

/// Writes `block` and returns its peak magnitude. For mono both pointers are equal, and the left
/// channel remains because it is stored last.
inline float writeBlock(const AudioBlock& block, OutputChannels output) {
  return copyAndMeasurePeak({block.left.values, block.right.values}, output, block.frameCount);
}

inline float measurePeak(AudioBlock& block) {
  return writeBlock(block, {block.left.values, block.right.values});
}

}  // namespace teyura::dsp

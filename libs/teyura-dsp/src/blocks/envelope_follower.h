#pragma once

#include <algorithm>

#include "../core/audio_block.h"

namespace teyura::dsp {

/// Follows the peak level of the louder channel, with a 5 ms attack and a 120 ms release. The level
/// at a tick covers the audio before that tick.
class EnvelopeFollower {
 public:
  explicit EnvelopeFollower(double sampleRate)
      : attackPerFrame_(static_cast<float>(1.0 / (kAttackSeconds * sampleRate))),
        releasePerFrame_(static_cast<float>(1.0 / (kReleaseSeconds * sampleRate))) {}

  void reset() { level_ = kFloor; }

  /// Returns the level at each tick of the block, one after another.
  const float* process(const AudioBlock& block) {
    const FrameRange range = block;
    range.forEachVector([&](size_t frame) {
      magnitudes_.store(range.segmentOffset + frame, rectify(block.load(frame)));
    });
    for (size_t frame = range.getFirstTickFrame(); frame < range.frameCount; frame += kTickFrames) {
      const size_t tickOffset = range.segmentOffset + frame;
      if (tickOffset > 0) followPeak(tickOffset - kTickFrames, kTickFrames);
      tickLevels_[frame / kTickFrames] = level_;
    }
    return tickLevels_;
  }

  /// Takes in the frames since the last tick.
  void finishSegment(size_t frameCount) {
    const size_t tickOffset = (frameCount - 1) / kTickFrames * kTickFrames;
    std::fill_n(magnitudes_.values + frameCount, kTickFrames, 0.0f);
    followPeak(tickOffset, frameCount - tickOffset);
    level_ = std::max(level_, kFloor);
  }

 private:
  static constexpr double kAttackSeconds = 0.005;
  static constexpr double kReleaseSeconds = 0.12;
  /// Keeps the release away from subnormal numbers.
  static constexpr float kFloor = 1e-9f;

  void followPeak(size_t tickOffset, size_t frameCount) {
    Float4 peaks = magnitudes_.load(tickOffset);
    for (size_t step = kLaneCount; step < kTickFrames; step += kLaneCount) {
      peaks = maxMagnitude(peaks, magnitudes_.load(tickOffset + step));
    }
    const float distance = reduceMaxMagnitude(peaks) - level_;
    const float frames = static_cast<float>(static_cast<int32_t>(frameCount));
    // The attack gives the larger step when rising, and the release when falling.
    level_ +=
        std::max(distance * (attackPerFrame_ * frames), distance * (releasePerFrame_ * frames));
  }

  float attackPerFrame_;
  float releasePerFrame_;
  float level_ = kFloor;
  float tickLevels_[kSegmentFrames / kTickFrames] = {};
  SignalBuffer magnitudes_;
};

}  // namespace teyura::dsp

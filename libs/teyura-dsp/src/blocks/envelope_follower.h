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

  void reset() { level_ = Float4{}; }

  /// Returns the level at each tick of the block, one after another.
  const float* process(const AudioBlock& block) {
    const FrameRange range = block;
    range.forEachVector([&](size_t frame) {
      magnitudes_.store(range.segmentOffset + frame, rectify(block.load(frame)));
    });
    Float4 level = level_;
    for (size_t frame = range.getFirstTickFrame(); frame < range.frameCount; frame += kTickFrames) {
      const size_t tickOffset = range.segmentOffset + frame;
      if (tickOffset > 0) level = followPeak(level, tickOffset - kTickFrames, kTickFrames);
      tickLevels_[frame / kTickFrames] = level[0];
    }
    level_ = level;
    return tickLevels_;
  }

  /// Takes in the frames since the last tick.
  void finishSegment(size_t frameCount) {
    const size_t tickOffset = (frameCount - 1) / kTickFrames * kTickFrames;
    std::fill_n(magnitudes_.values + frameCount, kTickFrames, 0.0f);
    level_ = flushTiny(followPeak(level_, tickOffset, frameCount - tickOffset));
  }

 private:
  static constexpr double kAttackSeconds = 0.005;
  static constexpr double kReleaseSeconds = 0.12;

  Float4 followPeak(Float4 level, size_t tickOffset, size_t frameCount) const {
    Float4 peaks = magnitudes_.load(tickOffset);
    for (size_t step = kLaneCount; step < kTickFrames; step += kLaneCount) {
      peaks = maxMagnitude(peaks, magnitudes_.load(tickOffset + step));
    }
    const Float4 peak = broadcast(reduceMaxMagnitude(peaks));
    const auto approachPeak = [&](float ratePerFrame) {
      const float amount = ratePerFrame * static_cast<float>(static_cast<int32_t>(frameCount));
      return level * (1.0f - amount) + peak * amount;
    };
    // The attack gives the higher level when rising, and the release when falling.
    return max(approachPeak(attackPerFrame_), approachPeak(releasePerFrame_));
  }

  float attackPerFrame_;
  float releasePerFrame_;
  /// The same in every lane.
  Float4 level_{};
  float tickLevels_[kSegmentFrames / kTickFrames] = {};
  SignalBuffer magnitudes_;
};

}  // namespace teyura::dsp

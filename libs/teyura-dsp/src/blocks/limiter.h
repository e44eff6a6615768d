#pragma once

#include <algorithm>

#include "../core/audio_block.h"

namespace teyura::dsp {

/// A stereo-linked peak limiter without latency: instant attack, 50 ms hold, 80 ms release. Peaks
/// near the ceiling renew the hold, so a steady tone gets a constant gain and no distortion.
class Limiter {
 public:
  /// -0.3 dBFS, less the rounding error of applying the gain.
  static constexpr float kCeiling = 0.9660507f;

  explicit Limiter(double sampleRate)
      : holdFrames_(static_cast<size_t>(kHoldSeconds * sampleRate)),
        releasePerFrame_(static_cast<float>(1.0 / (kReleaseSeconds * sampleRate))) {}

  void reset() {
    gain_ = startGain_ = 1.0f;
    gainStep_ = 0.0f;
    segmentPeak_ = 0.0f;
  }

  /// While this is false, `process` would not change a block whose peak is within the ceiling.
  bool isReducing() const { return startGain_ < 1.0f || gain_ < 1.0f; }

  [[gnu::noinline]] void process(AudioBlock& block) {
    const float startGain = startGain_;
    const float gainStep = gainStep_;
    Float4 elapsedFrames =
        convertToFloat(static_cast<int32_t>(block.segmentOffset) + Int4{1, 2, 3, 4});
    Float4 peaks = broadcast(std::max(segmentPeak_, kCeiling));
    Float4 gains{};
    block.applyGain([&](size_t frame) {
      peaks =
          maxMagnitude(shuffle<3, 3, 3, 3>(peaks), computeRunningMax(rectify(block.load(frame))));
      gains = min(startGain + gainStep * elapsedFrames, kCeiling / peaks);
      elapsedFrames += float{kLaneCount};
      return gains;
    });
    const size_t lastLane = (block.frameCount - 1) % kLaneCount;
    segmentPeak_ = peaks[lastLane];
    gain_ = gains[lastLane];
  }

  void finishSegment(size_t frameCount) {
    if (!isReducing()) return;
    const bool isNearCeiling = segmentPeak_ > kCeiling && segmentPeak_ * gain_ > kHoldThreshold;
    heldFrames_ = isNearCeiling ? 0 : heldFrames_ + frameCount;
    gainStep_ = heldFrames_ < holdFrames_ ? 0.0f : (kReleaseTarget - gain_) * releasePerFrame_;
    startGain_ = gain_;
    segmentPeak_ = 0.0f;
  }

 private:
  static constexpr double kHoldSeconds = 0.05;
  static constexpr double kReleaseSeconds = 0.08;
  static constexpr float kHoldThreshold = 0.98f * kCeiling;
  /// Above 1, so that the release reaches exactly 1 in finite time.
  static constexpr float kReleaseTarget = 1.02f;

  static Float4 computeRunningMax(Float4 magnitudes) {
    magnitudes = maxMagnitude(magnitudes, shuffle<0, 0, 1, 2>(magnitudes));
    return maxMagnitude(magnitudes, shuffle<0, 1, 0, 1>(magnitudes));
  }

  size_t holdFrames_;
  float releasePerFrame_;
  size_t heldFrames_ = 0;
  float startGain_ = 1.0f;
  float gainStep_ = 0.0f;
  float gain_ = 1.0f;
  float segmentPeak_ = 0.0f;
};

}  // namespace teyura::dsp

#pragma once

#include <algorithm>
#include <cmath>

#include "../core/audio_block.h"

namespace teyura::dsp {

inline constexpr double kCrossfadeMs = 20.0;

/// A gain that moves to its target along a smoothstep curve. A fade that interrupts another starts
/// from the current gain.
class Fade {
 public:
  void setDuration(double durationMs, double sampleRate) {
    durationFrames_ = static_cast<int32_t>(std::lround(durationMs * sampleRate / 1000.0));
  }

  void jumpTo(float target) {
    target_ = target;
    remainingFrames_ = 0;
  }

  /// Restarts the fade even if `target` is unchanged. Call at the start of a segment.
  void restartTo(float target) {
    distance_ = load(FrameRange{}, 0)[0] - target;
    target_ = target;
    remainingFrames_ = durationFrames_;
  }

  void fadeTo(float target) {
    if (target != target_) restartTo(target);
  }

  Float4 load(const FrameRange& range, size_t frame) const {
    const Int4 elapsedFrames = static_cast<int32_t>(range.segmentOffset + frame) + Int4{0, 1, 2, 3};
    const Float4 remainingFrames = max(convertToFloat(remainingFrames_ - elapsedFrames), Float4{});
    const Float4 x = remainingFrames / static_cast<float>(durationFrames_);
    return target_ + distance_ * (x * x * (3.0f - 2.0f * x));
  }

  bool isSettledAt(float gain) const { return remainingFrames_ == 0 && target_ == gain; }

  void finishSegment(size_t frameCount) {
    if (remainingFrames_ == 0) return;
    remainingFrames_ = std::max(remainingFrames_ - static_cast<int32_t>(frameCount), 0);
  }

 private:
  int32_t durationFrames_ = 1;
  int32_t remainingFrames_ = 0;
  float target_ = 0.0f;
  float distance_ = 0.0f;
};

}  // namespace teyura::dsp

#pragma once

#include <algorithm>
#include <cmath>

#include "../core/audio_block.h"

namespace teyura::dsp {

/// Follows the sign of a slow wave, and crosses between -1 and 1 linearly in 4 ms. An edge is timed
/// in frames, so it keeps its slope when the wave's frequency jumps.
class TrapezoidShaper {
 public:
  explicit TrapezoidShaper(double sampleRate)
      : halfEdgeFrames_(static_cast<float>(std::round(0.5 * kEdgeSeconds * sampleRate))) {}

  void reset() { position_ = -halfEdgeFrames_; }

  /// `wave` changes its sign at most once in the range.
  const SignalBuffer& process(const FrameRange& range, const SignalBuffer& wave) {
    const bool startsHigh = wave.values[0] >= 0.0f;
    const float* crossing =
        std::partition_point(wave.values, wave.values + range.frameCount,
                             [&](float value) { return (value >= 0.0f) == startsHigh; });
    const auto crossingFrame = static_cast<size_t>(crossing - wave.values);
    const float direction = startsHigh ? 1.0f : -1.0f;
    renderEdge(0, crossingFrame, direction);
    renderEdge(crossingFrame, range.frameCount, -direction);
    return trapezoid_;
  }

 private:
  static constexpr double kEdgeSeconds = 0.004;

  void renderEdge(size_t startFrame, size_t endFrame, float direction) {
    const float limit = halfEdgeFrames_;
    Float4 positions = position_ + direction * Float4{0, 1, 2, 3};
    for (size_t frame = startFrame; frame < endFrame; frame += kLaneCount) {
      trapezoid_.store(frame, clamp(positions, -limit, limit) * (1.0f / limit));
      positions += direction * float{kLaneCount};
    }
    const float distance = direction * static_cast<float>(endFrame - startFrame);
    position_ = std::clamp(position_ + distance, -limit, limit);
  }

  float halfEdgeFrames_;
  /// In whole frames from the middle of an edge, so that no rounding error accumulates.
  float position_ = 0.0f;
  SignalBuffer trapezoid_;
};

}  // namespace teyura::dsp

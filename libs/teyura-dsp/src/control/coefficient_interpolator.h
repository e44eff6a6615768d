#pragma once

#include "../core/audio_block.h"

namespace teyura::dsp {

/// Expands a filter coefficient from one value a tick to one a frame. It reaches each tick's value
/// linearly by the next tick, so it trails its parameter by 16 frames; the audio is not delayed.
class CoefficientInterpolator {
 public:
  void jumpTo(float value) { value_ = value; }

  /// `targets` holds the values of four ticks, from the tick at `frame` of the range.
  void appendTicks(const FrameRange& range, size_t frame, Float4 targets) {
    const size_t end = range.segmentOffset + range.frameCount;
    size_t tickOffset = range.segmentOffset + frame;
    float value = value_;
    for (size_t lane = 0; lane < kLaneCount && tickOffset < end; ++lane) {
      const float distance = targets[lane] - value;
      for (size_t step = 0; step < kTickFrames; step += kLaneCount) {
        const Float4 progress =
            (static_cast<float>(step) + Float4{1, 2, 3, 4}) / float{kTickFrames};
        frames_.store(tickOffset + step, value + distance * progress);
      }
      value = targets[lane];
      tickOffset += kTickFrames;
    }
    value_ = value;
  }

  const float* getValues(const FrameRange& range) const {
    return frames_.values + range.segmentOffset;
  }

  void finishSegment(size_t frameCount) { value_ = frames_.values[frameCount - 1]; }

 private:
  float value_ = 0.0f;
  SignalBuffer frames_;
};

}  // namespace teyura::dsp

#pragma once

#include "smoothing_response.h"

namespace teyura::dsp {

/// A smoothed parameter over a frame range, in closed form: a constant plus two weighted response
/// tables. No frame depends on the previous one, so any four are computed at once.
struct Curve {
  Float4 load(size_t frame) const { return base + combineValues<loadVector>(frame + 1); }
  Float4 loadAtTicks(size_t frame) const { return base + combineValues<loadTicks>(frame + 1); }

  /// The value just before the range.
  float getStartValue() const { return (base + combineValues<loadVector>(0))[0]; }

  /// The sum of (value - base) from the start of the segment up to, but without, each frame.
  template <auto Load>
  Float4 loadDeviationSum(size_t frame) const {
    const size_t index = segmentOffset + frame;
    return drive * Load(driveResponse->sums + index) + lag * Load(lagResponse->sums + index);
  }

  Curve operator*(float scale) const {
    return {base * scale, drive * scale, lag * scale, driveResponse, lagResponse, segmentOffset};
  }

  Float4 base;
  Float4 drive;
  Float4 lag;
  const ResponseTable* driveResponse;
  const ResponseTable* lagResponse;
  size_t segmentOffset;

 private:
  template <auto Load>
  Float4 combineValues(size_t elapsedFrames) const {
    const size_t index = segmentOffset + elapsedFrames;
    return drive * Load(driveResponse->values + index) + lag * Load(lagResponse->values + index);
  }
};

}  // namespace teyura::dsp

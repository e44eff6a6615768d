#pragma once

#include "smoothing_response.h"

namespace teyura::dsp {

/// A smoothed parameter over a frame range, in closed form: a constant plus two weighted response
/// tables. No frame depends on the previous one, so any four are computed at once.
struct Curve {
  Float4 load(size_t frame) const { return base + loadDeviation<loadVector>(frame + 1); }
  Float4 loadAtTicks(size_t frame) const { return base + loadDeviation<loadTicks>(frame + 1); }

  /// The value just before the range.
  float getStartValue() const { return (base + loadDeviation<loadVector>(0))[0]; }

  /// The sum of (value - base) from the start of the segment up to, but without, each frame.
  template <auto Load>
  Float4 loadDeviationSum(size_t frame) const {
    return drive * Load(driveResponse.sums + frame) + lag * Load(lagResponse.sums + frame);
  }

  Curve operator*(float scale) const {
    return {base * scale, drive * scale, lag * scale, driveResponse, lagResponse};
  }

  Float4 base;
  Float4 drive;
  Float4 lag;
  ResponseTable::View driveResponse;
  ResponseTable::View lagResponse;

 private:
  template <auto Load>
  Float4 loadDeviation(size_t index) const {
    return drive * Load(driveResponse.values + index) + lag * Load(lagResponse.values + index);
  }
};

}  // namespace teyura::dsp

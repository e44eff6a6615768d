#pragma once

#include "../core/signal_buffer.h"

namespace teyura::dsp {

/// A smoothed parameter over a frame range, in closed form: a constant plus two weighted response
/// tables. No frame depends on the previous one, so any four are computed at once.
struct Curve {
  Float4 load(size_t frame) const {
    return combine(loadVector(driveResponse + frame), loadVector(lagResponse + frame));
  }

  Float4 loadAtTicks(size_t frame) const {
    return combine(loadTicks(driveResponse + frame), loadTicks(lagResponse + frame));
  }

  Curve operator*(float scale) const {
    return {base * scale, drive * scale, lag * scale, driveResponse, lagResponse};
  }

  template <typename Value>
  Value combine(Value driveValue, Value lagValue) const {
    return base + (drive * driveValue + lag * lagValue);
  }

  float base;
  float drive;
  float lag;
  const float* driveResponse;
  const float* lagResponse;
};

}  // namespace teyura::dsp

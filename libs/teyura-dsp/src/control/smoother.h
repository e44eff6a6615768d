#pragma once

#include <algorithm>
#include <cmath>

#include "curve.h"
#include "smoothing_response.h"

namespace teyura::dsp {

/// Moves one parameter at the audio rate:
///
///   target -> one-pole glide or linear ramp -> 5 ms declick pole -> value
///
/// A new movement starts only at the start of a segment.
class Smoother {
 public:
  void jumpTo(float target) {
    target_ = base_ = target;
    drive_ = lag_ = 0.0f;
    rampFrames_ = 0;
  }

  void glideTo(float target, float timeConstantMs, const DeclickResponse& declick) {
    const bool isStep = timeConstantMs <= 0.0f;
    if (!isStep) glide_.setTimeConstant(timeConstantMs, declick);
    drive_ = isStep ? 0.0f : getDeclickInput() - target;
    rampFrames_ = 0;
    target_ = target;
    setBase(target);
  }

  /// `durationFrames` is at least 1.
  void rampTo(float target, uint32_t durationFrames) {
    setBase(getDeclickInput());
    drive_ = (target - base_) / static_cast<float>(durationFrames);
    rampFrames_ = durationFrames;
    target_ = target;
  }

  /// Frame 0 of the curve is the value after `elapsedFrames` of the segment.
  Curve getCurve(size_t elapsedFrames, const DeclickResponse& declick) const {
    const SignalBuffer& driveResponse = isRamping() ? declick.ramp : glide_.declicked;
    return {base_, drive_, lag_, driveResponse.values + elapsedFrames,
            declick.decay.values + elapsedFrames};
  }

  /// The end of a ramp is an event, so it ends the segment.
  size_t getMaxSegmentFrames() const { return isRamping() ? rampFrames_ : kSegmentFrames; }

  bool isSettled() const { return !isRamping() && drive_ == 0.0f && lag_ == 0.0f; }
  float getTarget() const { return target_; }

  void finishSegment(size_t frameCount, const DeclickResponse& declick) {
    const Curve end = getCurve(frameCount, declick);
    lag_ = drive_ * *end.driveResponse + lag_ * *end.lagResponse;
    if (isRamping()) {
      rampFrames_ -= static_cast<uint32_t>(frameCount);
      setBase(target_ - drive_ * static_cast<float>(rampFrames_));
      if (!isRamping()) drive_ = 0.0f;
    } else {
      drive_ *= glide_.decay.values[frameCount];
      if (std::abs(drive_) < kSettledDistance) drive_ = 0.0f;
      if (drive_ == 0.0f && std::abs(lag_) < kSettledDistance) lag_ = 0.0f;
    }
  }

 private:
  static constexpr float kSettledDistance = 1e-7f;

  bool isRamping() const { return rampFrames_ > 0; }
  float getDeclickInput() const { return isRamping() ? base_ : base_ + drive_; }

  void setBase(float base) {
    lag_ += base_ - base;
    base_ = base;
  }

  float target_ = 0.0f;
  /// A glide's target, or a ramp's value at the start of the segment.
  float base_ = 0.0f;
  /// A glide's distance from its target, or a ramp's slope per frame.
  float drive_ = 0.0f;
  /// The declick pole's state, relative to base_.
  float lag_ = 0.0f;
  uint32_t rampFrames_ = 0;
  GlideResponse glide_;
};

}  // namespace teyura::dsp

#pragma once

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
  Smoother() = default;
  Smoother(const Smoother&) = delete;
  Smoother& operator=(const Smoother&) = delete;

  void jumpTo(float target) {
    target_ = base_ = broadcast(target);
    drive_ = lag_ = Float4{};
    rampFrames_ = 0;
  }

  void glideTo(float target, float timeConstantMs, const DeclickResponse& declick) {
    const bool isStep = timeConstantMs <= 0.0f;
    if (!isStep) glide_.setTimeConstant(timeConstantMs, declick);
    target_ = broadcast(target);
    drive_ = isStep ? Float4{} : getDeclickInput() - target_;
    driveResponse_ = &glide_.declicked;
    rampFrames_ = 0;
    setBase(target_);
  }

  /// `durationFrames` is at least 1.
  void rampTo(float target, uint32_t durationFrames, const DeclickResponse& declick) {
    setBase(getDeclickInput());
    target_ = broadcast(target);
    drive_ = (target_ - base_) * (1.0f / static_cast<float>(durationFrames));
    driveResponse_ = &declick.ramp;
    rampFrames_ = durationFrames;
  }

  Curve getCurve(size_t segmentOffset, const DeclickResponse& declick) const {
    return {base_, drive_, lag_, driveResponse_->getView(segmentOffset),
            declick.decay.getView(segmentOffset)};
  }

  /// The end of a ramp is an event, so it ends the segment.
  size_t getMaxSegmentFrames() const { return isRamping() ? rampFrames_ : kSegmentFrames; }

  bool hasArrived() const {
    return !isRamping() && max(abs(drive_), abs(lag_))[0] < kArrivalDistance;
  }

  float getTarget() const { return target_[0]; }

  void finishSegment(size_t frameCount, const DeclickResponse& declick) {
    lag_ = drive_ * driveResponse_->values[frameCount] + lag_ * declick.decay.values[frameCount];
    if (isRamping()) {
      rampFrames_ -= static_cast<uint32_t>(frameCount);
      if (isRamping()) return setBase(target_ - drive_ * static_cast<float>(rampFrames_));
      drive_ = Float4{};
      setBase(target_);
    } else {
      drive_ *= glide_.decay.values[frameCount];
    }
  }

 private:
  static constexpr float kArrivalDistance = 1e-7f;

  bool isRamping() const { return rampFrames_ > 0; }
  Float4 getDeclickInput() const { return isRamping() ? base_ : base_ + drive_; }

  void setBase(Float4 base) {
    lag_ += base_ - base;
    base_ = base;
  }

  // Each vector holds one value in all lanes, ready for Curve.
  Float4 target_{};
  /// A glide's target, or a ramp's value at the start of the segment.
  Float4 base_{};
  /// A glide's distance from its target, or a ramp's slope per frame.
  Float4 drive_{};
  /// The declick pole's state, relative to base_.
  Float4 lag_{};
  uint32_t rampFrames_ = 0;
  GlideResponse glide_;
  const ResponseTable* driveResponse_ = &glide_.declicked;
};

}  // namespace teyura::dsp

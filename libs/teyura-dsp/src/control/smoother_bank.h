#pragma once

#include <array>
#include <atomic>
#include <optional>

#include "../core/audio_block.h"
#include "parameter_mask.h"
#include "smoother.h"

namespace teyura::dsp {

/// The smoothers of all continuous parameters. Only audible parameters move; the others jump to
/// their targets. Everything but getLiveValue belongs to the render thread.
class SmootherBank {
 public:
  explicit SmootherBank(double sampleRate) : declick_(sampleRate) {}

  void jumpTo(uint32_t index, float target) {
    smoothers_[index].jumpTo(target);
    liveValues_[index].store(target, std::memory_order_relaxed);
    movingMask_ &= ~(1u << index);
  }

  void glideTo(uint32_t index, float target, float timeConstantMs) {
    if (!isAudible(index)) return jumpTo(index, target);
    smoothers_[index].glideTo(target, timeConstantMs, declick_);
    movingMask_ |= 1u << index;
  }

  void rampTo(uint32_t index, float target, uint32_t durationFrames) {
    if (durationFrames == 0 || !isAudible(index)) return glideTo(index, target, 0.0f);
    smoothers_[index].rampTo(target, durationFrames);
    movingMask_ |= 1u << index;
    maxSegmentFrames_ = std::min<size_t>(maxSegmentFrames_, durationFrames);
  }

  void setAudibleParameters(ParameterMask mask) {
    forEachBit(movingMask_ & ~mask,
               [&](uint32_t index) { jumpTo(index, smoothers_[index].getTarget()); });
    audibleMask_.store(mask & ~kDiscreteParameters, std::memory_order_release);
  }

  template <uint32_t Address>
  Curve getCurve(const FrameRange& range) const {
    return smoothers_[kIndexOf<Address>].getCurve(range.segmentOffset + 1, declick_);
  }

  template <uint32_t Address>
  bool isSettledAt(float value) const {
    constexpr uint32_t kIndex = kIndexOf<Address>;
    return !hasBit(movingMask_, kIndex) && smoothers_[kIndex].getTarget() == value;
  }

  size_t getMaxSegmentFrames() const { return maxSegmentFrames_; }

  void finishSegment(size_t frameCount) {
    maxSegmentFrames_ = kSegmentFrames;
    forEachBit(movingMask_, [&](uint32_t index) {
      Smoother& smoother = smoothers_[index];
      smoother.finishSegment(frameCount, declick_);
      maxSegmentFrames_ = std::min(maxSegmentFrames_, smoother.getMaxSegmentFrames());
      if (smoother.isSettled()) jumpTo(index, smoother.getTarget());
    });
  }

  void publishLiveValues(size_t elapsedFrames) {
    forEachBit(movingMask_, [&](uint32_t index) {
      const Curve curve = smoothers_[index].getCurve(elapsedFrames, declick_);
      const float value = curve.combine(*curve.driveResponse, *curve.lagResponse);
      liveValues_[index].store(value, std::memory_order_relaxed);
    });
  }

  /// Any thread. Empty unless the parameter is continuous and audible.
  std::optional<float> getLiveValue(uint32_t index) const {
    if (!isAudible(index)) return std::nullopt;
    // Rounding can leave a value one step outside its range.
    return std::clamp(liveValues_[index].load(std::memory_order_relaxed), kParameters[index].min,
                      kParameters[index].max);
  }

 private:
  bool isAudible(uint32_t index) const {
    return hasBit(audibleMask_.load(std::memory_order_acquire), index);
  }

  ParameterMask movingMask_ = 0;
  std::atomic<ParameterMask> audibleMask_ = 0;
  size_t maxSegmentFrames_ = kSegmentFrames;
  std::array<std::atomic<float>, kParameters.size()> liveValues_{};
  DeclickResponse declick_;
  std::array<Smoother, kParameters.size()> smoothers_;
};

}  // namespace teyura::dsp

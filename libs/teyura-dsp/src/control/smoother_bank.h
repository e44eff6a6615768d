#pragma once

#include <algorithm>
#include <array>

#include "../core/audio_block.h"
#include "parameter_mailbox.h"
#include "smoother.h"

namespace teyura::dsp {

/// The smoothers of all continuous parameters. Only audible parameters move; the others jump to
/// their targets.
class SmootherBank {
 public:
  explicit SmootherBank(double sampleRate) : declick_(sampleRate) {}

  void reset(const ParameterMailbox& settings) {
    forEachBit(kAllParameters, [&](uint32_t index) { jumpTo(index, settings.load(index).value); });
    maxSegmentFrames_ = kSegmentFrames;
  }

  void jumpTo(uint32_t index, float target) {
    smoothers_[index].jumpTo(target);
    movingMask_ &= ~(1u << index);
  }

  void glideTo(uint32_t index, float target, float timeConstantMs) {
    if (!isAudible(index)) return jumpTo(index, target);
    smoothers_[index].glideTo(target, timeConstantMs, declick_);
    movingMask_ |= 1u << index;
  }

  void rampTo(uint32_t index, float target, uint32_t durationFrames) {
    if (durationFrames == 0 || !isAudible(index)) return glideTo(index, target, 0.0f);
    smoothers_[index].rampTo(target, durationFrames, declick_);
    movingMask_ |= 1u << index;
    maxSegmentFrames_ = std::min<size_t>(maxSegmentFrames_, durationFrames);
  }

  void setAudibleParameters(ParameterMask mask) {
    forEachBit(movingMask_ & ~mask,
               [&](uint32_t index) { jumpTo(index, smoothers_[index].getTarget()); });
    audibleMask_ = mask & ~kDiscreteParameters;
  }

  template <uint32_t Address>
  Curve getCurve(const FrameRange& range) const {
    return smoothers_[kIndexOf<Address>].getCurve(range.segmentOffset, declick_);
  }

  template <uint32_t Address>
  bool isSettledAt(float value) const {
    constexpr uint32_t kIndex = kIndexOf<Address>;
    return !hasBit(movingMask_, kIndex) && smoothers_[kIndex].getTarget() == value;
  }

  size_t getMaxSegmentFrames() const { return maxSegmentFrames_; }

  [[gnu::always_inline]] void finishSegment(size_t frameCount) {
    maxSegmentFrames_ = kSegmentFrames;
    forEachBit(movingMask_, [&](uint32_t index) {
      Smoother& smoother = smoothers_[index];
      smoother.finishSegment(frameCount, declick_);
      maxSegmentFrames_ = std::min(maxSegmentFrames_, smoother.getMaxSegmentFrames());
      if (smoother.hasArrived()) jumpTo(index, smoother.getTarget());
    });
  }

  /// False for a discrete parameter.
  bool isAudible(uint32_t index) const { return hasBit(audibleMask_, index); }

  /// Clamped, because rounding can leave a value one step outside its range.
  float getLiveValue(uint32_t index, size_t segmentOffset) const {
    return clampToRange(index, smoothers_[index].getCurve(segmentOffset, declick_).getStartValue());
  }

 private:
  ParameterMask movingMask_ = 0;
  ParameterMask audibleMask_ = 0;
  size_t maxSegmentFrames_ = kSegmentFrames;
  DeclickResponse declick_;
  std::array<Smoother, kParameters.size()> smoothers_;
};

}  // namespace teyura::dsp

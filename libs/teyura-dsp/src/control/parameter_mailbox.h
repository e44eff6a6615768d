#pragma once

#include <algorithm>
#include <array>
#include <atomic>
#include <cmath>

#include "parameter_mask.h"

namespace teyura::dsp {

/// Carries set values from any thread to the render thread. Each parameter has one slot, so a
/// burst cannot overflow and the last value always arrives.
class ParameterMailbox {
 public:
  struct alignas(8) Setting {
    float value;
    float smoothingMs;
  };

  ParameterMailbox() {
    forEachBit(kAllParameters,
               [&](uint32_t index) { store(index, kParameters[index].defaultValue); });
  }

  /// Any thread. `value` is not NaN.
  void post(uint32_t index, float value, float smoothingMs) {
    store(index, value, smoothingMs > 0.0f ? std::min(smoothingMs, kMaxSmoothingMs) : 0.0f);
    changedMask_.fetch_or(1u << index, std::memory_order_release);
  }

  /// Records a value without reporting it as changed. Returns it clamped and, if discrete, rounded.
  float store(uint32_t index, float value, float smoothingMs = 0.0f) {
    value = clampToRange(index, value);
    if (hasBit(kDiscreteParameters, index)) value = std::round(value);
    settings_[index].store({value, smoothingMs}, std::memory_order_relaxed);
    return value;
  }

  Setting load(uint32_t index) const { return settings_[index].load(std::memory_order_relaxed); }

  template <uint32_t Address>
  uint32_t getChoice() const {
    return static_cast<uint32_t>(load(kIndexOf<Address>).value);
  }

  bool hasChanges() const { return changedMask_.load(std::memory_order_relaxed) != 0; }
  ParameterMask takeChanges() { return changedMask_.exchange(0, std::memory_order_acquire); }

 private:
  static_assert(std::atomic<Setting>::is_always_lock_free);

  /// With an unbounded time constant a value would never arrive.
  static constexpr float kMaxSmoothingMs = 10000.0f;

  std::array<std::atomic<Setting>, kParameters.size()> settings_;
  std::atomic<ParameterMask> changedMask_ = 0;
};

}  // namespace teyura::dsp

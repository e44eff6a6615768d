#pragma once

#include <teyura/parameter_table.h>

#include <algorithm>
#include <bit>

namespace teyura::dsp {

/// A set of parameters. Bit n stands for kParameters[n].
using ParameterMask = uint32_t;
static_assert(kParameters.size() < 32);

template <uint32_t Address>
inline constexpr uint32_t kIndexOf = *findParameterIndex(Address);

constexpr float clampToRange(uint32_t index, float value) {
  const float low = kParameters[index].min;
  const float high = kParameters[index].max;
  return std::min(std::max(value, low), high);
}

constexpr bool hasBit(uint32_t mask, uint32_t index) { return ((mask >> index) & 1u) != 0; }

template <typename Visitor>
[[gnu::always_inline]] inline void forEachBit(uint32_t mask, Visitor visit) {
  for (; mask != 0; mask &= mask - 1) visit(static_cast<uint32_t>(std::countr_zero(mask)));
}

template <typename Predicate>
constexpr ParameterMask selectParameters(Predicate isSelected) {
  ParameterMask mask = 0;
  for (uint32_t index = 0; index < kParameters.size(); ++index) {
    if (isSelected(kParameters[index])) mask |= 1u << index;
  }
  return mask;
}

inline constexpr ParameterMask kAllParameters = (1u << kParameters.size()) - 1;

/// Choices and booleans, which crossfade and are never smoothed.
inline constexpr ParameterMask kDiscreteParameters =
    selectParameters([](const ParameterInfo& info) {
      return info.unit == ParameterUnit::kChoice || info.unit == ParameterUnit::kBoolean;
    });

}  // namespace teyura::dsp

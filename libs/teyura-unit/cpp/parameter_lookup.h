#pragma once

#include <teyura/parameter_table.h>

#include <algorithm>
#include <array>
#include <cmath>
#include <cstdint>
#include <optional>

namespace teyura::unit {

inline constexpr uint32_t kParameterCount = kParameters.size();

/// Indexed like kParameters.
template <typename Element>
using ParameterArray = std::array<Element, kParameterCount>;

/// Hosts see the effect, the bypass switch and the effects' own parameters.
constexpr bool isHostParameter(const ParameterInfo& parameter) {
  return parameter.address != address::kHostBypass && parameter.address != address::kInputGain;
}

constexpr bool isStepped(const ParameterInfo& parameter) {
  return parameter.unit == ParameterUnit::kChoice || parameter.unit == ParameterUnit::kBoolean;
}

/// A value within the range of kParameters[index], and a whole number if that one is stepped.
struct ValidValue {
  uint32_t index;
  float value;
};

/// Returns nothing for an unknown `address` or a NaN `value`.
inline std::optional<ValidValue> validateValue(uint64_t address, float value) {
  const auto index = findParameterIndex(address);
  if (!index || std::isnan(value)) return std::nullopt;
  const ParameterInfo& parameter = kParameters[*index];
  // Limits that are copies, not references into the table, let the compiler omit the branches.
  const float clamped = std::clamp(value, float{parameter.min}, float{parameter.max});
  return ValidValue{*index, isStepped(parameter) ? std::round(clamped) : clamped};
}

/// As validateValue, and also returns nothing for an `address` that hosts don't see.
inline std::optional<ValidValue> validateHostValue(uint64_t address, float value) {
  const auto valid = validateValue(address, value);
  return valid && isHostParameter(kParameters[valid->index]) ? valid : std::nullopt;
}

}  // namespace teyura::unit

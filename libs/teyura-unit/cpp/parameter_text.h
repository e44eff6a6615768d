#pragma once

#include <teyura/parameter_table.h>

#include <optional>
#include <string>

namespace teyura::unit {

std::string getEffectName(EffectType effect);

/// Includes the effect's name, since some hosts list parameters without their groups.
std::string getDisplayName(const ParameterInfo& parameter);

/// The key without its effect. A parameter's path in the tree is then the whole key.
std::string getIdentifier(const ParameterInfo& parameter);

/// Ratios read as percentages. Hertz and milliseconds have no suffix, because the host adds it.
std::string formatValue(const ParameterInfo& parameter, float value);

/// The inverse of formatValue, clamped to the range. Returns nothing if `text` is not a value.
std::optional<float> parseValue(const ParameterInfo& parameter, const std::string& text);

}  // namespace teyura::unit

#include "parameter_text.h"

#include <strings.h>

#include <cctype>
#include <cstdio>
#include <cstdlib>

#include "parameter_lookup.h"

namespace teyura::unit {
namespace {

constexpr std::array kEffectNames = {"Tremolo", "Flanger", "Phaser", "Ring Mod", "Auto-Wah"};
static_assert(kEffectNames.size() == kEffectCount);

std::string getChoiceLabel(const ParameterInfo& parameter, uint32_t choiceIndex) {
  if (parameter.unit == ParameterUnit::kBoolean) return choiceIndex == 0 ? "Off" : "On";
  if (parameter.address == address::kEffect) return kEffectNames[choiceIndex];
  std::string label = parameter.choices[choiceIndex];
  label[0] = static_cast<char>(std::toupper(label[0]));
  return label;
}

/// Keeps three significant digits from 1 upwards.
std::string formatNumber(float value) {
  const int decimalCount = value >= 100 ? 0 : value >= 10 ? 1 : 2;
  char text[16];
  std::snprintf(text, sizeof text, "%.*f", decimalCount, value);
  return text;
}

}  // namespace

std::string getEffectName(EffectType effect) { return kEffectNames[static_cast<uint32_t>(effect)]; }

std::string getDisplayName(const ParameterInfo& parameter) {
  if (!parameter.effect) return parameter.hostName;
  return getEffectName(*parameter.effect) + " " + parameter.hostName;
}

std::string getIdentifier(const ParameterInfo& parameter) {
  const std::string key = parameter.key;
  return parameter.effect ? key.substr(key.find('.') + 1) : key;
}

std::string formatValue(const ParameterInfo& parameter, float value) {
  const auto valid = validateValue(parameter.address, value);
  if (!valid) return "";
  if (isStepped(parameter)) return getChoiceLabel(parameter, static_cast<uint32_t>(valid->value));
  if (parameter.unit == ParameterUnit::kRatio) {
    return std::to_string(std::lround(valid->value * 100)) + "%";
  }
  return formatNumber(valid->value);
}

std::optional<float> parseValue(const ParameterInfo& parameter, const std::string& text) {
  if (isStepped(parameter)) {
    for (uint32_t choiceIndex = 0; choiceIndex <= parameter.max; ++choiceIndex) {
      const std::string label = getChoiceLabel(parameter, choiceIndex);
      if (strcasecmp(label.c_str(), text.c_str()) == 0) return static_cast<float>(choiceIndex);
    }
    return std::nullopt;
  }

  char* numberEnd = nullptr;
  const float number = std::strtof(text.c_str(), &numberEnd);
  if (numberEnd == text.c_str() || std::isnan(number)) return std::nullopt;
  const float value = parameter.unit == ParameterUnit::kRatio ? number / 100 : number;
  return std::clamp(value, parameter.min, parameter.max);
}

}  // namespace teyura::unit

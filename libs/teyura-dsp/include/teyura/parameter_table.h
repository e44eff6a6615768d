// Generated from src/config/parameterTable.ts by `npm run dsp:build`. Do not edit.
#pragma once

// The pod's umbrella header is also compiled as Objective-C.
#ifdef __cplusplus

#include <array>
#include <cstddef>
#include <cstdint>
#include <optional>
#include <span>

namespace teyura {

enum class EffectType : uint32_t { kTremolo, kFlanger, kPhaser, kRingmod, kAutowah };
inline constexpr uint32_t kEffectCount = 5;

enum class ParameterUnit { kChoice, kBoolean, kDecibels, kHertz, kRatio, kMilliseconds, kQFactor };

struct ParameterInfo {
  const char* key;
  uint32_t address;
  /// Empty for a global parameter.
  std::optional<EffectType> effect;
  const char* hostName;
  ParameterUnit unit;
  float min;
  float max;
  float defaultValue;
  /// Empty unless `unit` is kChoice. The parameter's value is an index into this list.
  std::span<const char* const> choices;
};

namespace address {
inline constexpr uint32_t kEffect = 0;
inline constexpr uint32_t kBypass = 1;
inline constexpr uint32_t kHostBypass = 2;
inline constexpr uint32_t kInputGain = 3;
inline constexpr uint32_t kTremoloRateHz = 100;
inline constexpr uint32_t kTremoloDepth = 101;
inline constexpr uint32_t kTremoloShape = 102;
inline constexpr uint32_t kFlangerRateHz = 200;
inline constexpr uint32_t kFlangerDepthMs = 201;
inline constexpr uint32_t kFlangerFeedback = 202;
inline constexpr uint32_t kFlangerMix = 203;
inline constexpr uint32_t kPhaserRateHz = 300;
inline constexpr uint32_t kPhaserStages = 301;
inline constexpr uint32_t kPhaserFeedback = 302;
inline constexpr uint32_t kPhaserMix = 303;
inline constexpr uint32_t kRingmodCarrierHz = 400;
inline constexpr uint32_t kRingmodMix = 401;
inline constexpr uint32_t kAutowahCutoffHz = 500;
inline constexpr uint32_t kAutowahResonanceQ = 501;
inline constexpr uint32_t kAutowahSensitivity = 502;
inline constexpr uint32_t kAutowahMix = 503;
}  // namespace address

inline constexpr const char* kEffectChoices[] = {"tremolo", "flanger", "phaser", "ringmod", "autowah"};
inline constexpr const char* kTremoloShapeChoices[] = {"sine", "square"};
inline constexpr const char* kPhaserStagesChoices[] = {"2", "4", "6", "8"};

inline constexpr std::array<ParameterInfo, 21> kParameters = {{
    {"effect", 0, std::nullopt, "Effect", ParameterUnit::kChoice, 0.0f, 4.0f, 0.0f, kEffectChoices},
    {"bypass", 1, std::nullopt, "Bypass", ParameterUnit::kBoolean, 0.0f, 1.0f, 0.0f, {}},
    {"hostBypass", 2, std::nullopt, "Host Bypass", ParameterUnit::kBoolean, 0.0f, 1.0f, 0.0f, {}},
    {"inputGain", 3, std::nullopt, "Input Gain", ParameterUnit::kDecibels, -24.0f, 24.0f, 0.0f, {}},
    {"tremolo.rateHz", 100, EffectType::kTremolo, "Rate", ParameterUnit::kHertz, 0.1f, 20.0f, 5.0f, {}},
    {"tremolo.depth", 101, EffectType::kTremolo, "Depth", ParameterUnit::kRatio, 0.0f, 1.0f, 0.6f, {}},
    {"tremolo.shape", 102, EffectType::kTremolo, "Shape", ParameterUnit::kChoice, 0.0f, 1.0f, 0.0f, kTremoloShapeChoices},
    {"flanger.rateHz", 200, EffectType::kFlanger, "Rate", ParameterUnit::kHertz, 0.05f, 10.0f, 0.7f, {}},
    {"flanger.depthMs", 201, EffectType::kFlanger, "Depth", ParameterUnit::kMilliseconds, 0.0f, 10.0f, 2.0f, {}},
    {"flanger.feedback", 202, EffectType::kFlanger, "Feedback", ParameterUnit::kRatio, -0.95f, 0.95f, 0.5f, {}},
    {"flanger.mix", 203, EffectType::kFlanger, "Mix", ParameterUnit::kRatio, 0.0f, 1.0f, 0.5f, {}},
    {"phaser.rateHz", 300, EffectType::kPhaser, "Rate", ParameterUnit::kHertz, 0.05f, 10.0f, 0.7f, {}},
    {"phaser.stages", 301, EffectType::kPhaser, "Stages", ParameterUnit::kChoice, 0.0f, 3.0f, 1.0f, kPhaserStagesChoices},
    {"phaser.feedback", 302, EffectType::kPhaser, "Feedback", ParameterUnit::kRatio, 0.0f, 0.95f, 0.4f, {}},
    {"phaser.mix", 303, EffectType::kPhaser, "Mix", ParameterUnit::kRatio, 0.0f, 1.0f, 0.5f, {}},
    {"ringmod.carrierHz", 400, EffectType::kRingmod, "Carrier", ParameterUnit::kHertz, 20.0f, 4000.0f, 440.0f, {}},
    {"ringmod.mix", 401, EffectType::kRingmod, "Mix", ParameterUnit::kRatio, 0.0f, 1.0f, 0.5f, {}},
    {"autowah.cutoffHz", 500, EffectType::kAutowah, "Cutoff", ParameterUnit::kHertz, 200.0f, 5000.0f, 800.0f, {}},
    {"autowah.resonanceQ", 501, EffectType::kAutowah, "Resonance", ParameterUnit::kQFactor, 0.5f, 15.0f, 5.0f, {}},
    {"autowah.sensitivity", 502, EffectType::kAutowah, "Sensitivity", ParameterUnit::kRatio, 0.0f, 1.0f, 0.3f, {}},
    {"autowah.mix", 503, EffectType::kAutowah, "Mix", ParameterUnit::kRatio, 0.0f, 1.0f, 1.0f, {}},
}};

/// An unused address holds kParameters.size().
inline constexpr auto kIndexByAddress = [] {
  std::array<uint8_t, 504> indices{};
  indices.fill(kParameters.size());
  for (uint8_t index = 0; index < kParameters.size(); ++index) {
    indices[kParameters[index].address] = index;
  }
  return indices;
}();

/// Returns the index into kParameters, or nothing for an unknown address.
constexpr std::optional<uint32_t> findParameterIndex(uint64_t parameterAddress) {
  if (parameterAddress >= kIndexByAddress.size()) return std::nullopt;
  const uint32_t index = kIndexByAddress[static_cast<size_t>(parameterAddress)];
  if (index == kParameters.size()) return std::nullopt;
  return index;
}

}  // namespace teyura

#endif

import {EFFECT_TYPES, PARAMETER_ROWS, type ParameterRow} from '../../src/config/parameterTable';

export const PARAMETER_HEADER_PATH = 'libs/teyura-dsp/include/teyura/parameter_table.h';

const ROWS: readonly ParameterRow[] = PARAMETER_ROWS;

/** `ringmod.carrierHz` becomes `kRingmodCarrierHz`. */
function formatConstantName(key: string): string {
  return `k${key.replace(/(?:^|\.)(.)/g, (_, letter: string) => letter.toUpperCase())}`;
}

function formatFloat(value: number): string {
  return `${Number.isInteger(value) ? value.toFixed(1) : value}f`;
}

function formatChoices({key, choices = []}: ParameterRow): string {
  const names = choices.map(choice => `"${choice}"`).join(', ');
  return `inline constexpr const char* ${formatConstantName(key)}Choices[] = {${names}};`;
}

function formatRow(row: ParameterRow): string {
  const effect = EFFECT_TYPES.find(type => row.key.startsWith(`${type}.`));
  const fields = [
    JSON.stringify(row.key),
    row.address,
    effect ? `EffectType::${formatConstantName(effect)}` : 'std::nullopt',
    JSON.stringify(row.hostName),
    `ParameterUnit::${formatConstantName(row.unit)}`,
    ...[row.min, row.max, row.defaultValue].map(formatFloat),
    row.choices ? `${formatConstantName(row.key)}Choices` : '{}',
  ];
  return `    {${fields.join(', ')}},`;
}

export function generateParameterHeader(): string {
  const units = [...new Set(ROWS.map(row => row.unit))];
  const addresses = ROWS.map(
    row => `inline constexpr uint32_t ${formatConstantName(row.key)} = ${row.address};`,
  );
  const choiceLists = ROWS.filter(row => row.choices).map(formatChoices);
  return `// Generated from src/config/parameterTable.ts by \`npm run dsp:build\`. Do not edit.
#pragma once

// The pod's umbrella header is also compiled as Objective-C.
#ifdef __cplusplus

#include <array>
#include <cstddef>
#include <cstdint>
#include <optional>
#include <span>

namespace teyura {

enum class EffectType : uint32_t { ${EFFECT_TYPES.map(formatConstantName).join(', ')} };
inline constexpr uint32_t kEffectCount = ${EFFECT_TYPES.length};

enum class ParameterUnit { ${units.map(formatConstantName).join(', ')} };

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
  /// Empty unless \`unit\` is kChoice. The parameter's value is an index into this list.
  std::span<const char* const> choices;
};

namespace address {
${addresses.join('\n')}
}  // namespace address

${choiceLists.join('\n')}

inline constexpr std::array<ParameterInfo, ${ROWS.length}> kParameters = {{
${ROWS.map(formatRow).join('\n')}
}};

/// An unused address holds kParameters.size().
inline constexpr auto kIndexByAddress = [] {
  std::array<uint8_t, ${Math.max(...ROWS.map(row => row.address)) + 1}> indices{};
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
`;
}

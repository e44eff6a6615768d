#pragma once

#include <array>

#include "../core/float4.h"

namespace teyura::dsp {

/// Oldest tap first: from 3 frames more than the whole delay to 2 frames less.
using LagrangeWeights = std::array<Float4, 6>;

/// Six-point Lagrange interpolation for a `fraction` of a frame in [0, 1]. Its gain never exceeds 1
/// there, so it is safe inside a feedback loop. Taps at equal distances from the centre share all
/// but one factor.
inline LagrangeWeights computeLagrangeWeights(Float4 fraction) {
  const Float4 complement = 1.0f - fraction;
  const Float4 product = fraction * complement;
  const Float4 inner = (product + 2.0f) * (product + 6.0f) * (1.0f / 12.0f);
  const Float4 middle = (product * (-1.0f / 24.0f)) * (product + 6.0f);
  const Float4 outer = (product * (1.0f / 120.0f)) * (product + 2.0f);
  return {outer * (fraction + 2.0f), middle * (fraction + 1.0f),   inner * fraction,
          inner * complement,        middle * (complement + 1.0f), outer * (complement + 2.0f)};
}

}  // namespace teyura::dsp

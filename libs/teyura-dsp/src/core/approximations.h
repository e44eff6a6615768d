#pragma once

#include "float4.h"

namespace teyura::dsp {

/// sin(x * pi / 2) for x in [-1, 1], which turns a triangle wave into a sine. Minimax polynomial of
/// degree 9; the error is under 3e-7, nearly all of it rounding.
inline Float4 shapeSine(Float4 x) {
  const Float4 x2 = x * x;
  const Float4 x4 = x2 * x2;
  const Float4 low = 1.570796290f - 0.645963360f * x2;
  const Float4 high = 0.079688481f - 0.004672228f * x2 + 0.000150821f * x4;
  return x * (low + high * x4);
}

/// 2^x for |x| under 126. The nearest integer goes into the exponent bits, and a Taylor polynomial
/// covers the rest. Exact at integers; the relative error is under 4e-6.
inline Float4 approximateExp2(Float4 x) {
  constexpr int32_t kExponentBias = 127;
  constexpr int32_t kMantissaBits = 23;
  const Int4 exponent = truncateToInt(x + (kExponentBias + 0.5f));
  const Float4 f = x - convertToFloat(exponent - kExponentBias);
  const Float4 f2 = f * f;
  const Float4 high = (0.240226507f + 0.055504109f * f) + (0.009618129f + 0.001333356f * f) * f2;
  return ((1.0f + 0.693147181f * f) + high * f2) * Float4(exponent << kMantissaBits);
}

/// tan(x) for |x| up to 0.45 pi. The [5/4] Pade approximant; the relative error is under 3e-5.
inline Float4 approximateTan(Float4 x) {
  const Float4 x2 = x * x;
  return x * (945.0f + x2 * (x2 - 105.0f)) / (945.0f + x2 * (15.0f * x2 - 420.0f));
}

}  // namespace teyura::dsp

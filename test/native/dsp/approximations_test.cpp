#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>
#include <numbers>

#include "../../../libs/teyura-dsp/src/core/approximations.h"

namespace teyura::dsp {
namespace {

template <typename ErrorFunction>
double findMaxError(double limit, ErrorFunction computeError) {
  constexpr int kStepCount = 100001;
  double maxError = 0;
  for (int step = 0; step <= kStepCount; ++step) {
    const auto x = static_cast<float>(limit * (2.0 * step / kStepCount - 1));
    maxError = std::max(maxError, std::abs(computeError(broadcast(x), double{x})));
  }
  return maxError;
}

TEST_CASE("shapeSine keeps its stated error") {
  const auto computeError = [](Float4 vector, double x) {
    return shapeSine(vector)[0] - std::sin(x * std::numbers::pi / 2);
  };
  CHECK(findMaxError(1, computeError) < 3e-7);
}

TEST_CASE("approximateExp2 keeps its stated relative error") {
  const auto computeError = [](Float4 vector, double x) {
    return approximateExp2(vector)[0] / std::exp2(x) - 1;
  };
  CHECK(findMaxError(125, computeError) < 4e-6);
}

TEST_CASE("approximateTan keeps its stated relative error") {
  const auto computeError = [](Float4 vector, double x) {
    return approximateTan(vector)[0] / std::tan(x) - 1;
  };
  CHECK(findMaxError(0.45 * std::numbers::pi, computeError) < 3e-5);
}

}  // namespace
}  // namespace teyura::dsp

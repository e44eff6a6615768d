#include <doctest/doctest.h>

#include <atomic>
#include <thread>

#include "random_performance.h"

namespace teyura::testing {
namespace {

TEST_CASE("two threads may set and read values while a third renders") {
  const EngineHandle engine = createEngine(48000);
  std::atomic<bool> isRendering = true;
  std::atomic<int> outOfRangeCount = 0;
  const auto controlEngine = [&](float position) {
    do {
      for (const ParameterInfo& parameter : kParameters) {
        const float value = parameter.min + position * (parameter.max - parameter.min);
        teyura_set(engine.get(), parameter.address, value, 100 * position);
        const float lastValue = teyura_get_value(engine.get(), parameter.address);
        if (!(lastValue >= parameter.min && lastValue <= parameter.max)) ++outOfRangeCount;
      }
      teyura_set_input_muted(engine.get(), position < 0.3f);
      std::this_thread::yield();
    } while (isRendering);
  };
  // Both positions round the bypass switches to off.
  std::thread first(controlEngine, 0.2f);
  std::thread second(controlEngine, 0.45f);

  RandomPerformance performance(engine.get());
  ptrdiff_t invalidSampleCount = 0;
  for (int block = 0; block < 2000; ++block) {
    invalidSampleCount += RandomPerformance::countInvalidSamples(performance.renderBlock());
  }
  isRendering = false;
  first.join();
  second.join();

  CHECK(invalidSampleCount == 0);
  CHECK(outOfRangeCount == 0);
}

TEST_CASE("the last value of a burst from another thread reaches the sound") {
  const EngineHandle engine = createEngine(48000);
  std::array<float, 128> samples{};
  float* const channels[] = {samples.data()};
  const auto renderBlock = [&] {
    teyura_process(engine.get(), channels, channels, 1, samples.size());
  };

  std::atomic<bool> isSending = true;
  std::thread sender([&] {
    for (int step = 0; step <= 20000; ++step) {
      teyura_set(engine.get(), address::kTremoloDepth, static_cast<float>(step) / 80000, 0);
    }
    isSending = false;
  });
  while (isSending) renderBlock();
  sender.join();
  for (int block = 0; block < 100; ++block) renderBlock();

  CHECK(teyura_get_live_value(engine.get(), address::kTremoloDepth) == 0.25f);
}

}  // namespace
}  // namespace teyura::testing

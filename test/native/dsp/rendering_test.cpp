#include <doctest/doctest.h>
#include <sanitizer/allocator_interface.h>

#include <vector>

#include "random_performance.h"

namespace teyura::testing {
namespace {

using Channels = std::array<std::vector<float>, 2>;

/// Each channel has its own exact-size allocation, so the address sanitizer sees any overrun.
Channels createNoise(size_t frameCount) {
  std::minstd_rand generator;
  std::uniform_real_distribution<float> distribution(-2.0f, 2.0f);
  Channels channels = {std::vector<float>(frameCount), std::vector<float>(frameCount)};
  for (auto& channel : channels)
    std::ranges::generate(channel, [&] { return distribution(generator); });
  return channels;
}

void renderEffect(uint32_t effect, std::array<const float*, 2> inputs,
                  std::array<float*, 2> outputs, uint32_t frameCount) {
  const EngineHandle engine = createEngine(48000);
  teyura_set(engine.get(), address::kEffect, static_cast<float>(effect), 0);
  teyura_process(engine.get(), inputs.data(), outputs.data(), 2, frameCount);
}

/// Renders from the given channels of one pair of buffers, into other buffers and then in place.
void checkInPlaceRendering(size_t leftSource, size_t rightSource) {
  for (uint32_t effect = 0; effect < kEffectCount; ++effect) {
    for (const uint32_t frameCount : {1u, 3u, 93u, 129u, kMaxBlockFrames}) {
      CAPTURE(effect);
      CAPTURE(frameCount);
      Channels buffers = createNoise(frameCount);
      Channels expected = buffers;
      const std::array<const float*, 2> inputs = {buffers[leftSource].data(),
                                                  buffers[rightSource].data()};
      renderEffect(effect, inputs, {expected[0].data(), expected[1].data()}, frameCount);
      renderEffect(effect, inputs, {buffers[0].data(), buffers[1].data()}, frameCount);
      CHECK(buffers == expected);
    }
  }
}

thread_local volatile size_t heapCallCount = 0;

/// Counts every allocation and release through the sanitizer's allocator, malloc included.
template <typename Function>
size_t countHeapCalls(Function run) {
  [[maybe_unused]] static const int hookCount = __sanitizer_install_malloc_and_free_hooks(
      [](const volatile void*, size_t) { heapCallCount = heapCallCount + 1; },
      [](const volatile void*) { heapCallCount = heapCallCount + 1; });
  const size_t countBefore = heapCallCount;
  run();
  return heapCallCount - countBefore;
}

TEST_CASE("rendering in place gives the same samples") { checkInPlaceRendering(0, 1); }

TEST_CASE("each output may be the other channel's input") { checkInPlaceRendering(1, 0); }

TEST_CASE("one input may feed both channels and be an output") { checkInPlaceRendering(0, 0); }

TEST_CASE("random playing, switching and invalid input give only valid samples") {
  for (const double sampleRate : {8000.0, 22050.0, 48000.0, 192000.0, 384000.0}) {
    CAPTURE(sampleRate);
    const EngineHandle engine = createEngine(sampleRate);
    RandomPerformance performance(engine.get());
    ptrdiff_t invalidCount = 0;
    for (int block = 0; block < 6000; ++block) {
      invalidCount += RandomPerformance::countInvalidSamples(performance.renderBlock());
    }
    CHECK(invalidCount == 0);
  }
}

TEST_CASE("an engine is one allocation and one release") {
  CHECK(countHeapCalls([] { createEngine(48000); }) == 2);
}

TEST_CASE("rendering, events, resets and meters never use the heap") {
  const EngineHandle engine = createEngine(48000);
  RandomPerformance performance(engine.get());
  const size_t callCount = countHeapCalls([&] {
    for (int block = 0; block < 6000; ++block) {
      teyura_set(engine.get(), address::kHostBypass, block % 100 == 0, 0);
      performance.renderBlock();
      teyura_get_live_value(engine.get(), address::kTremoloDepth);
      teyura_take_input_peak(engine.get());
      teyura_take_output_peak(engine.get());
    }
  });
  CHECK(callCount == 0);
}

}  // namespace
}  // namespace teyura::testing

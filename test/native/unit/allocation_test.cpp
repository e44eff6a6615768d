#include <sanitizer/allocator_interface.h>

#include <utility>

#include "strict_host.h"

namespace teyura::unit {
namespace {

thread_local int heapCallCount = 0;

/// Unlike StrictHost, this host makes no heap calls of its own.
struct SilentHost final : RenderHost {
  bool pullInput(ChannelPointers& inputs, uint32_t, uint32_t) override {
    inputs = {};
    return true;
  }

  std::optional<ParameterEvent> takeEvent() override { return std::exchange(event, std::nullopt); }

  std::optional<ParameterEvent> event = ParameterEvent{100, address::kFlangerMix, 1, 300};
};

}  // namespace

TEST_CASE("rendering neither allocates nor frees") {
  REQUIRE(__sanitizer_install_malloc_and_free_hooks(
      [](const volatile void*, size_t) { ++heapCallCount; },
      [](const volatile void*) { ++heapCallCount; }));
  UnitCore unit;
  REQUIRE(unit.allocate(kStereoFormat));
  unit.setPanelValue(address::kEffect, static_cast<float>(EffectType::kFlanger), 0);
  unit.requestReset();
  SilentHost host;
  RenderBlock block{0, 512, 2, {}};
  REQUIRE(heapCallCount > 0);

  heapCallCount = 0;
  const RenderStatus status = unit.render(block, host, 0);
  const int renderHeapCallCount = heapCallCount;

  REQUIRE(status == RenderStatus::kOk);
  CHECK(renderHeapCallCount == 0);
}

}  // namespace teyura::unit

#include "strict_host.h"

namespace teyura::unit {
namespace {

constexpr uint32_t kMix = address::kRingmodMix;

/// A ring modulator at mix 0 passes its input unchanged, so any event on the mix is visible.
struct DryRingModulator {
  DryRingModulator() {
    host.unit.setHostValue(address::kEffect, static_cast<float>(EffectType::kRingmod), 0);
    host.unit.setHostValue(kMix, 0, 0);
    host.render(1000);
  }

  /// Returns the sample time of the first output sample that differs from the input.
  double findFirstWetSample() {
    const double startTime = host.sampleTime;
    const Samples input = host.getInput(0, 2048);
    const Samples output = host.render(2048)[0];
    return startTime + (std::ranges::mismatch(output, input).in1 - output.begin());
  }

  StrictHost host;
};

Audio renderEvents(const std::deque<ParameterEvent>& events) {
  DryRingModulator fixture;
  fixture.host.nextBlockEvents = events;
  return fixture.host.render(2048);
}

}  // namespace

TEST_CASE("a step or a ramp begins on its exact sample") {
  for (const uint32_t rampFrameCount : {0, 16}) {
    for (const double sampleTime : {1000, 1001, 1137, 1511, 1512, 2003}) {
      DryRingModulator fixture;
      fixture.host.lane = {{sampleTime, kMix, 1, rampFrameCount}};
      CHECK(fixture.findFirstWetSample() == sampleTime);
    }
  }
}

TEST_CASE("a late event applies at the start of the block") {
  const Audio expected = renderEvents({{1000, kMix, 1, 0}});
  CHECK(renderEvents({{400, kMix, 1, 0}}) == expected);
  CHECK(renderEvents({{-4294967296.0, kMix, 1, 0}}) == expected);
}

TEST_CASE("an event past the block applies at its end") {
  CHECK(renderEvents({{1e12, kMix, 1, 0}}) == renderEvents({{1512, kMix, 1, 0}}));
}

TEST_CASE("an event out of order applies with the one before it") {
  CHECK(renderEvents({{1300, kMix, 0.2f, 0}, {1100, kMix, 1, 0}}) ==
        renderEvents({{1300, kMix, 1, 0}}));
}

TEST_CASE("the last of simultaneous events on one parameter wins") {
  CHECK(renderEvents({{1100, kMix, 1, 0}, {1100, kMix, 0.3f, 0}}) ==
        renderEvents({{1100, kMix, 0.3f, 0}}));
}

TEST_CASE_FIXTURE(DryRingModulator, "simultaneous events on different parameters all apply") {
  host.lane = {{1100, kMix, 1, 0}, {1100, address::kRingmodCarrierHz, 900, 0}};
  host.render(9600);
  CHECK(host.unit.getLiveValue(kMix) == doctest::Approx(1));
  CHECK(host.unit.getLiveValue(address::kRingmodCarrierHz) == doctest::Approx(900));
}

TEST_CASE("an event with a NaN value, or an unknown or hidden address, is ignored") {
  CHECK(renderEvents({{1100, kMix, NAN, 0},
                      {1100, 999, 1, 0},
                      {1100, (uint64_t{1} << 32) + kMix, 1, 0},
                      {1100, address::kInputGain, 12, 0}}) == renderEvents({}));
}

TEST_CASE_FIXTURE(DryRingModulator, "a ramp continues linearly across blocks") {
  host.lane = {{1000, kMix, 1, 48000}};
  for (const float expected : {0.25f, 0.5f, 0.75f, 1.0f, 1.0f}) {
    host.render(12000);
    CHECK(std::abs(host.unit.getLiveValue(kMix) - expected) < 0.01f);
  }
}

TEST_CASE_FIXTURE(DryRingModulator, "a ramp starts from a step on the same sample") {
  host.lane = {{1000, kMix, 1, 0}, {1000, kMix, 0.5f, 48000}};
  host.render(24000);
  CHECK(std::abs(host.unit.getLiveValue(kMix) - 0.75f) < 0.01f);
}

TEST_CASE_FIXTURE(DryRingModulator, "a live value that has settled follows a later write") {
  host.lane = {{1000, kMix, 1, 100}};
  host.render(9600);
  REQUIRE(host.unit.getLiveValue(kMix) == 1);

  host.unit.setValue(kMix, 0.25f, 10);
  host.render(19200);

  CHECK(host.unit.getLiveValue(kMix) == 0.25f);
}

TEST_CASE("automation sounds the same in any block size") {
  const auto renderInBlocks = [](uint32_t blockFrameCount) {
    DryRingModulator fixture;
    fixture.host.lane = {{1100, kMix, 1, 3000},
                         {2501, address::kRingmodCarrierHz, 900, 777},
                         {3000, kMix, 0.2f, 2000},
                         {4321, address::kEffect, 1, 0}};
    return fixture.host.render(6000, blockFrameCount);
  };
  for (const uint32_t blockFrameCount : {1, 61, 512}) {
    CHECK(getMaxDifference(renderInBlocks(blockFrameCount), renderInBlocks(4096)) < 1e-5f);
  }
}

TEST_CASE_FIXTURE(DryRingModulator, "a block may have an event on every sample") {
  for (uint32_t frame = 0; frame < 4096; ++frame) {
    host.lane.push_back({1000.0 + frame, kMix, frame / 4095.0f, 0});
  }
  host.render(4096, 4096);
  CHECK(host.unit.getHostValue(kMix) == 1);
  CHECK(host.unit.getLiveValue(kMix) > 0.9f);
}

TEST_CASE("a write that arrives during a block does not cut short a later ramp of that block") {
  DryRingModulator fixture;
  StrictHost& host = fixture.host;
  host.lane = {{1100, kMix, 1, 48000}};
  host.onTakeEvent = [&] { host.unit.setValue(kMix, 0.1f, 80); };

  host.render(24100);

  CHECK(host.unit.getLiveValue(kMix) == doctest::Approx(0.5).epsilon(0.01));
}

}  // namespace teyura::unit

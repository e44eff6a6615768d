#include <atomic>
#include <thread>

#include "strict_host.h"

namespace teyura::unit {
namespace {

void selectRingingFlanger(UnitCore& unit) {
  unit.setHostValue(address::kEffect, static_cast<float>(EffectType::kFlanger), 0);
  unit.setHostValue(address::kFlangerFeedback, 0.95f, 0);
  unit.setHostValue(address::kFlangerDepthMs, 10, 0);
}

}  // namespace

TEST_CASE("defaults are readable before any allocation") {
  UnitCore unit;
  for (const ParameterInfo& parameter : kParameters) {
    CHECK(unit.getHostValue(parameter.address) == parameter.defaultValue);
  }
}

TEST_CASE("each parameter reads back a tree write before any allocation") {
  UnitCore unit;
  for (const ParameterInfo& parameter : kParameters) {
    if (!isHostParameter(parameter)) continue;
    for (const float value : {parameter.max, parameter.min}) {
      unit.setHostValue(parameter.address, value, 0);
      CHECK(unit.getHostValue(parameter.address) == value);
    }
  }
}

TEST_CASE("each parameter reads back a render event, clamped to its range") {
  StrictHost host;
  for (const ParameterInfo& parameter : kParameters) {
    if (!isHostParameter(parameter)) continue;
    host.nextBlockEvents = {{host.sampleTime, parameter.address, INFINITY, 32}};
    host.render(64);
    CHECK(host.unit.getHostValue(parameter.address) == parameter.max);
  }
}

TEST_CASE("a choice reads back as its nearest index") {
  UnitCore unit;
  unit.setHostValue(address::kEffect, 2.6f, 0);
  CHECK(unit.getHostValue(address::kEffect) == 3);
}

TEST_CASE("values survive a change of sample rate, and a ramp in progress lands on its target") {
  for (const double sampleRate : {22050, 44100, 96000, 192000}) {
    StrictHost host;
    selectRingingFlanger(host.unit);
    host.lane = {{100, address::kFlangerMix, 1, 48000}};
    host.render(1024);

    host.unit.deallocate();
    host.allocate({sampleRate, {1, 2}, 512});

    StrictHost reference(host.format);
    selectRingingFlanger(reference.unit);
    reference.unit.setHostValue(address::kFlangerMix, 1, 0);
    CHECK(host.render(2048) == reference.render(2048));
  }
}

TEST_CASE("the host's bypass is bit-exact above full scale") {
  StrictHost host;
  host.amplitude = 2;
  host.render(512);
  host.unit.setValue(address::kHostBypass, 1, 0);
  host.render(2048);

  const Audio expected = {host.getInput(0, 512), host.getInput(1, 512)};
  CHECK(host.render(512) == expected);
}

TEST_CASE("after a reset the same input gives the same samples") {
  StrictHost host;
  selectRingingFlanger(host.unit);
  const Audio expected = host.render(4096);

  host.unit.requestReset();
  host.sampleTime = 0;

  CHECK(host.render(4096) == expected);
}

TEST_CASE("full feedback has decayed by 60 dB within the reported tail") {
  StrictHost host;
  selectRingingFlanger(host.unit);
  const Audio silence(2, Samples(512, 0));
  host.render(24000);
  host.amplitude = 0;
  REQUIRE(getMaxDifference(host.render(512), silence) > 0.01f);

  host.render(static_cast<uint32_t>(teyura_get_tail_seconds() * 48000));

  CHECK(getMaxDifference(host.render(512), silence) < 0.001f);
}

TEST_CASE("a muted input is silent from the first sample, and still metered") {
  StrictHost host;
  host.unit.setInputMuted(true);
  host.allocate(kStereoFormat);

  CHECK(host.render(512) == Audio(2, Samples(512, 0)));
  CHECK(host.unit.takePeaks().value().input == 0.25f);
}

TEST_CASE("the input can be muted while rendering") {
  StrictHost host;
  host.render(512);
  host.unit.setInputMuted(true);
  host.render(2048);
  CHECK(host.render(512) == Audio(2, Samples(512, 0)));
}

TEST_CASE("peaks cover every block since the previous call") {
  StrictHost host;
  host.render(16);
  host.amplitude = 0.01f;
  host.render(1024, 16);

  CHECK(host.unit.takePeaks().value().input == 0.25f);
  CHECK_FALSE(host.unit.takePeaks().has_value());
}

TEST_CASE("other threads may write and read during rendering and reallocation") {
  StrictHost host;
  UnitCore& unit = host.unit;
  std::atomic<bool> isRendering = true;

  std::thread treeThread([&] {
    for (uint32_t step = 0; isRendering; ++step) {
      unit.setHostValue(address::kEffect, step % kEffectCount, step);
      unit.setHostValue(address::kTremoloDepth, unit.getHostValue(address::kRingmodMix), step);
      unit.requestReset();
      std::this_thread::yield();
    }
  });
  std::thread panelThread([&] {
    for (uint32_t step = 0; isRendering; ++step) {
      const float value = step % 100 / 100.0f;
      unit.setPanelValue(address::kRingmodMix, value, 0);
      unit.setGestureValue(address::kTremoloDepth, value, 80, unit.getRestoreCount(), step);
      unit.updateGestures(step);
      unit.takeAutomationEvents(step);
      unit.takeHostChanges();
      unit.takePeaks();
      if (step % 16 == 0) unit.restoreState(unit.saveState());
      std::this_thread::yield();
    }
    unit.setPanelValue(address::kRingmodMix, 0.125f, 0);
  });

  for (uint32_t round = 0; round < 200; ++round) {
    host.allocate({round % 2 == 0 ? 44100.0 : 96000.0, kChannelLayouts[round % 3], 512});
    host.lane = {{100, address::kTremoloDepth, 0.5f, 300}};
    const Samples output = host.render(1024, 128)[0];
    CHECK(std::ranges::all_of(output, [](float sample) { return std::abs(sample) < 1; }));
  }
  isRendering = false;
  treeThread.join();
  panelThread.join();

  host.render(19200);
  CHECK(unit.getLiveValue(address::kRingmodMix) == doctest::Approx(0.125));
}

}  // namespace teyura::unit

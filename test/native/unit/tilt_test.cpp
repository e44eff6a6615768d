#include "strict_host.h"

namespace teyura::unit {
namespace {

using enum AutomationEventType;
using Events = std::vector<AutomationEvent>;

constexpr uint32_t kDepth = address::kTremoloDepth;
constexpr uint32_t kFramesPerPoll = 800;

struct Recording {
  Samples output;
  Events events;
  std::deque<ParameterEvent> lane;
};

/// Renders and polls at 60 Hz. `beforePoll` receives the time since the start in seconds.
Recording record(StrictHost& host, uint32_t pollCount,
                 const std::function<void(double, const Recording&)>& beforePoll = {}) {
  Recording recording;
  for (uint32_t pollIndex = 0; pollIndex < pollCount; ++pollIndex) {
    if (beforePoll) beforePoll(pollIndex / 60.0, recording);
    std::ranges::copy(host.render(kFramesPerPoll)[0], std::back_inserter(recording.output));
    for (const AutomationEvent& event : host.pollAutomation()) {
      recording.events.push_back(event);
      recording.lane.push_back({host.sampleTime, event.address, event.value, 0});
    }
  }
  return recording;
}

float getSweepValue(double seconds) { return 0.5 + 0.5 * std::sin(2 * std::numbers::pi * seconds); }

Recording recordSweep(StrictHost& host) {
  return record(host, 120, [&](double seconds, const Recording&) {
    host.writeTilt(kDepth, getSweepValue(seconds));
  });
}

}  // namespace

TEST_CASE("tilt publishes the smoothed value, which is also what the host reads") {
  StrictHost host;
  host.render(512);
  host.writeTilt(kDepth, 1);

  const float published = record(host, 3).events.back().value;

  CHECK(published > 0.6f);
  CHECK(published < 0.9f);
  CHECK(published == host.unit.getLiveValue(kDepth));
  CHECK(published == host.unit.getHostValue(kDepth));
}

TEST_CASE("one tilt move is one touch, released at its target once it is still") {
  StrictHost host;
  host.render(512);
  host.writeTilt(kDepth, 1);

  const Events events = record(host, 120).events;

  CHECK(events.front().type == kTouch);
  CHECK(std::ranges::count(events, kValue, &AutomationEvent::type) == std::ssize(events) - 2);
  CHECK(events.back().type == kRelease);
  CHECK(events.back().value == doctest::Approx(1).epsilon(0.001));
}

TEST_CASE("repeating an unchanged value does not prolong a touch") {
  StrictHost reference;
  reference.writeTilt(kDepth, 1);

  StrictHost host;
  const Recording repeated =
      record(host, 120, [&](double, const Recording&) { host.writeTilt(kDepth, 1); });

  CHECK(repeated.events == record(reference, 120).events);
  CHECK(repeated.events.back().type == kRelease);
}

TEST_CASE("sensor noise opens no touch") {
  StrictHost host;
  const Recording recording = record(host, 120, [&](double seconds, const Recording&) {
    host.writeTilt(kDepth, 0.6 + 0.0005 * std::sin(100 * seconds));
  });
  CHECK(recording.events.empty());
}

TEST_CASE("a very slow tilt is still published") {
  StrictHost host;
  const Recording recording = record(host, 300, [&](double seconds, const Recording&) {
    host.writeTilt(kDepth, 0.6 + 0.001 * seconds);
  });
  REQUIRE_FALSE(recording.events.empty());
  CHECK(recording.events.back().value > 0.6035f);
}

TEST_CASE("a move at the bottom of a frequency range is published") {
  StrictHost host;
  host.unit.setValue(address::kTremoloRateHz, 0.1f, 0);
  host.writeTilt(address::kTremoloRateHz, 0.11f);
  CHECK_FALSE(record(host, 10).events.empty());
}

TEST_CASE("tilt publishes its target while the host is not rendering") {
  StrictHost host;
  host.render(512);
  host.nowMs += UnitCore::kRenderTimeoutMs;
  host.writeTilt(kDepth, 1);
  CHECK(host.pollAutomation() == Events{{kTouch, kDepth, 1}, {kValue, kDepth, 1}});
}

TEST_CASE("echoes leave the smoothing of tilt undisturbed") {
  StrictHost reference;
  const Recording expected = record(reference, 120, [&](double seconds, const Recording&) {
    reference.unit.setValue(kDepth, getSweepValue(seconds), 80);
  });

  StrictHost host;
  const Recording actual = record(host, 120, [&](double seconds, const Recording& recording) {
    host.writeTilt(kDepth, getSweepValue(seconds));
    if (recording.lane.size() >= 6) host.nextBlockEvents = {*(recording.lane.end() - 6)};
  });

  CHECK(actual.output == expected.output);
  CHECK(host.unit.getAutomationAgeMs(kDepth, host.nowMs) == INFINITY);
}

TEST_CASE("the replay of recorded tilt stays within 5% of the input level") {
  StrictHost performer;
  const Recording performance = recordSweep(performer);

  StrictHost player;
  player.unit.setHostValue(kDepth, getSweepValue(0), 0);
  player.lane = performance.lane;
  const Recording replay = record(player, 120);

  CHECK(getMaxDifference({replay.output}, {performance.output}) < 0.05f * performer.amplitude);
}

TEST_CASE("automation releases the touch of tilt, and its ramp is not published") {
  StrictHost host;
  recordSweep(host);
  host.lane = {{host.sampleTime, kDepth, 0.987f, 9600}};
  CHECK(record(host, 30).events == Events{{kRelease, kDepth, 0.987f}});
}

TEST_CASE("a tilt write in flight does not overwrite automation, but a later one does") {
  StrictHost host;
  host.unit.setHostValue(kDepth, 0.1f, host.nowMs);

  host.writeTilt(kDepth, 1);
  CHECK(host.unit.getValue(kDepth) == 0.1f);

  host.nowMs += UnitCore::kInFlightGestureMs;
  host.writeTilt(kDepth, 1);
  CHECK(host.unit.getValue(kDepth) == 1);
}

TEST_CASE("a slider continues the touch that tilt opened") {
  StrictHost host;
  recordSweep(host);
  host.unit.setSliderTouched(kDepth, true);
  host.unit.setPanelValue(kDepth, 0.3f, 0);
  CHECK(record(host, 60).events == Events{{kValue, kDepth, 0.3f}});
}

TEST_CASE("an offline render ignores tilt") {
  StrictHost reference;
  StrictHost host;
  host.unit.setOffline(true);

  const Recording bounce = recordSweep(host);

  CHECK(bounce.output == record(reference, 120).output);
  CHECK(bounce.events.empty());
}

TEST_CASE("an offline render releases the touch of tilt") {
  StrictHost host;
  recordSweep(host);
  host.unit.setOffline(true);
  CHECK(host.pollAutomation() == Events{{kRelease, kDepth, host.unit.getValue(kDepth)}});
}

TEST_CASE("tilt works again after an offline render") {
  StrictHost host;
  host.unit.setOffline(true);
  host.lane = {{0, kDepth, 0, 180 * 48000}};
  host.render(512);
  host.unit.setOffline(false);

  host.nowMs += UnitCore::kInFlightGestureMs;
  host.writeTilt(kDepth, 1);
  CHECK(host.unit.getValue(kDepth) == 1);
}

}  // namespace teyura::unit

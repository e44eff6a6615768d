#include "strict_host.h"

namespace teyura::unit {
namespace {

using Changes = ParameterArray<std::optional<float>>;

constexpr uint32_t kDepth = address::kTremoloDepth;

void dragSlider(StrictHost& host, std::initializer_list<float> values) {
  host.unit.setSliderTouched(kDepth, true);
  for (const float value : values) host.unit.setPanelValue(kDepth, value, 0);
  host.unit.setSliderTouched(kDepth, false);
  host.pollAutomation();
}

void pollAfterEchoWindow(StrictHost& host) {
  host.nowMs += AutomationTracker::kEchoWindowMs + 1;
  host.pollAutomation();
}

}  // namespace

TEST_CASE("a delayed echo is not automation, and does not undo a later write") {
  StrictHost host;
  host.unit.setPanelValue(kDepth, 0.1f, 0);
  host.unit.setPanelValue(kDepth, 0.2f, 0);
  host.pollAutomation();
  host.render(4800);

  SUBCASE("through the tree") { host.unit.setHostValue(kDepth, 0.1f, host.nowMs); }
  SUBCASE("as a render event") { host.nextBlockEvents = {{0, kDepth, 0.1f, 0}}; }
  SUBCASE("rounded to 14 bits") { host.nextBlockEvents = {{0, kDepth, 1638 / 16383.0f, 0}}; }
  host.render(512);

  CHECK(host.unit.getValue(kDepth) == 0.2f);
  CHECK(host.unit.getAutomationAgeMs(kDepth, host.nowMs) == INFINITY);
  CHECK(host.unit.takeHostChanges() == Changes{});
}

TEST_CASE("the host can set a value that the panel published earlier") {
  StrictHost host;
  host.unit.setPanelValue(kDepth, 0.1f, 0);
  host.unit.setPanelValue(kDepth, 0.2f, 0);
  host.pollAutomation();

  SUBCASE("after the echo window") { host.nowMs += AutomationTracker::kEchoWindowMs + 1; }
  SUBCASE("after a change of its own") { host.unit.setHostValue(kDepth, 0.7f, host.nowMs); }
  host.unit.setHostValue(kDepth, 0.1f, host.nowMs);

  CHECK(host.unit.getValue(kDepth) == 0.1f);
}

TEST_CASE("the host can return to its lane right after a short drag") {
  StrictHost host;
  host.unit.setHostValue(kDepth, 0.5f, 0);
  host.unit.setSliderTouched(kDepth, true);
  host.unit.setPanelValue(kDepth, 0.9f, 0);
  host.unit.setSliderTouched(kDepth, false);
  host.pollAutomation();

  host.unit.setHostValue(kDepth, 0.5f, host.nowMs);

  CHECK(host.unit.getValue(kDepth) == 0.5f);
}

TEST_CASE("a return to a lane value that a drag passed through applies after the echo window") {
  StrictHost host;
  dragSlider(host, {1, 0.8f});

  SUBCASE("through the tree") { host.unit.setHostValue(kDepth, 1, host.nowMs); }
  SUBCASE("as a render event") { host.nextBlockEvents = {{0, kDepth, 1, 0}}; }
  host.render(512);
  pollAfterEchoWindow(host);

  CHECK(host.unit.getValue(kDepth) == 1);
  CHECK(host.unit.takeHostChanges()[getIndex(kDepth)] == 1.0f);
}

TEST_CASE("a drag that the host echoes to its end stays where it ended") {
  StrictHost host;
  dragSlider(host, {1, 0.8f});

  host.nextBlockEvents = {{0, kDepth, 1, 0}, {0, kDepth, 0.8f, 0}};
  host.render(512);
  pollAfterEchoWindow(host);

  CHECK(host.unit.getValue(kDepth) == 0.8f);
  CHECK(host.unit.getAutomationAgeMs(kDepth, host.nowMs) == INFINITY);
}

TEST_CASE("a deferred host write does not undo a later change") {
  StrictHost host;
  dragSlider(host, {1, 0.8f});
  host.unit.setHostValue(kDepth, 1, host.nowMs);

  SUBCASE("by the panel") { dragSlider(host, {0.3f}); }
  SUBCASE("by the host") { host.unit.setHostValue(kDepth, 0.3f, host.nowMs); }
  SUBCASE("by a restore") {
    UnitState state;
    state.values[getIndex(kDepth)] = 0.3f;
    host.unit.restoreState(state);
  }
  pollAfterEchoWindow(host);

  CHECK(host.unit.getValue(kDepth) == 0.3f);
}

TEST_CASE("the release of tilt does not overwrite automation that arrives while it is published") {
  StrictHost host;
  host.writeTilt(kDepth, 1);
  host.pollAutomation();
  host.unit.setHostValue(kDepth, 0.2f, host.nowMs);
  host.unit.updateGestures(host.nowMs);
  const AutomationEvent release = host.unit.takeAutomationEvents(host.nowMs).at(0);

  host.lane = {{0, kDepth, 0.3f, 0}};
  host.render(512);
  host.writeToTree(release);

  CHECK(host.unit.getValue(kDepth) == 0.3f);
}

TEST_CASE("tilt that comes to rest under an echoing host never counts as automation") {
  for (const bool isReleaseEchoed : {false, true}) {
    StrictHost host;
    host.render(512);
    host.writeTilt(kDepth, 1);

    for (uint32_t pollIndex = 0; pollIndex < 180; ++pollIndex) {
      host.render(800);
      for (const AutomationEvent& event : host.pollAutomation()) {
        if (event.type == AutomationEventType::kRelease && !isReleaseEchoed) continue;
        host.lane.push_back({host.sampleTime + 4800, kDepth, event.value, 0});
      }
    }

    CHECK(host.unit.getAutomationAgeMs(kDepth, host.nowMs) == INFINITY);
  }
}

TEST_CASE("a long ramp to a published value is not an echo") {
  StrictHost host;
  dragSlider(host, {1, 0.8f});

  host.lane = {{0, kDepth, 1, 48000}};
  host.render(24000);

  CHECK(host.unit.getLiveValue(kDepth) == doctest::Approx(0.9).epsilon(0.005));
}

TEST_CASE("an offline render takes no event for an echo of an earlier move") {
  StrictHost host;
  dragSlider(host, {1, 0.8f});
  host.unit.setOffline(true);

  host.lane = {{0, kDepth, 1, 0}};
  host.render(512);

  CHECK(host.unit.getValue(kDepth) == 1);
}

}  // namespace teyura::unit

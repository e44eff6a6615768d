#include "strict_host.h"

namespace teyura::unit {
namespace {

using enum AutomationEventType;
using Events = std::vector<AutomationEvent>;
using Changes = ParameterArray<std::optional<float>>;

constexpr uint32_t kDepth = address::kTremoloDepth;

}  // namespace

TEST_CASE("the automation age counts from a tree write") {
  UnitCore unit;
  unit.setHostValue(kDepth, 0.1f, 1000);
  CHECK(unit.getAutomationAgeMs(kDepth, 1300) == 300);
  CHECK(unit.getAutomationAgeMs(address::kTremoloRateHz, 1300) == INFINITY);
}

TEST_CASE("the automation age counts from a render event") {
  StrictHost host;
  host.lane = {{0, kDepth, 0.1f, 0}};
  host.render(512);
  CHECK(host.unit.getAutomationAgeMs(kDepth, 300) == 300);
}

TEST_CASE("a parameter counts as automated until its ramp ends") {
  StrictHost host;
  host.lane = {{0, kDepth, 0.1f, 5 * 48000}};
  host.render(512);
  CHECK(host.unit.getAutomationAgeMs(kDepth, 4000) == 0);
  CHECK(host.unit.getAutomationAgeMs(kDepth, 5300) == 300);
}

TEST_CASE("host changes are coalesced and reported once") {
  UnitCore unit;
  unit.setHostValue(kDepth, 0.1f, 0);
  unit.setHostValue(kDepth, 0.2f, 1);
  Changes expected;
  expected[getIndex(kDepth)] = 0.2f;

  CHECK(unit.takeHostChanges() == expected);
  CHECK(unit.takeHostChanges() == Changes{});
}

TEST_CASE("a host change that the panel has since overwritten is not reported") {
  UnitCore unit;
  unit.setHostValue(kDepth, 0.1f, 0);
  unit.setPanelValue(kDepth, 0.9f, 0);
  CHECK(unit.takeHostChanges() == Changes{});
}

TEST_CASE("the host's own changes are not published back to it") {
  StrictHost host;
  host.lane = {{0, kDepth, 0.1f, 4800}};
  host.render(2400);
  CHECK(host.pollAutomation().empty());
}

TEST_CASE("a tap is published as touch, value and release") {
  StrictHost host;
  host.unit.setPanelValue(address::kEffect, 3, 0);
  CHECK(host.pollAutomation() == Events{{kTouch, 0, 3}, {kValue, 0, 3}, {kRelease, 0, 3}});
}

TEST_CASE("a slider drag is published as one touch") {
  StrictHost host;
  host.unit.setSliderTouched(kDepth, true);
  host.unit.setPanelValue(kDepth, 0.1f, 0);
  host.nowMs += 5000;
  host.unit.updateGestures(host.nowMs);
  host.unit.setPanelValue(kDepth, 0.2f, 0);

  SUBCASE("ended by the finger") { host.unit.setSliderTouched(kDepth, false); }
  SUBCASE("ended by closing the panel") { host.unit.releaseSliders(); }

  CHECK(host.pollAutomation() == Events{{kTouch, kDepth, 0.1f},
                                        {kValue, kDepth, 0.1f},
                                        {kValue, kDepth, 0.2f},
                                        {kRelease, kDepth, 0.2f}});
}

}  // namespace teyura::unit

#include "strict_host.h"

namespace teyura::unit {
namespace {

constexpr uint32_t kDepth = address::kTremoloDepth;

UnitState createState(uint32_t address, float value) {
  UnitState state;
  state.values[getIndex(address)] = value;
  return state;
}

}  // namespace

TEST_CASE("a restored unit renders the same samples in every effect") {
  for (uint32_t effect = 0; effect < kEffectCount; ++effect) {
    StrictHost original;
    for (const ParameterInfo& parameter : kParameters) {
      const float value = std::lerp(parameter.min, parameter.max, 0.7f);
      if (parameter.effect) original.unit.setPanelValue(parameter.address, value, 0);
    }
    original.unit.setPanelValue(address::kEffect, effect, 0);

    StrictHost reopened;
    REQUIRE(reopened.unit.restoreState(original.unit.saveState()));

    CHECK(reopened.render(4096) == original.render(4096));
  }
}

TEST_CASE("panel JSON is saved again unchanged, even if it is not valid") {
  UnitCore unit;
  unit.restoreState({{}, "{\"formatVersion\": 9, \"名前"});
  CHECK(unit.saveState().panelJson == "{\"formatVersion\": 9, \"名前");
}

TEST_CASE("partial state loads what it has, and the rest takes its default") {
  UnitCore unit;
  unit.setPanelValue(address::kTremoloRateHz, 12, 0);
  unit.setPanelJson("{}", 0);

  REQUIRE(unit.restoreState(createState(kDepth, 0.1f)));

  CHECK(unit.getValue(kDepth) == 0.1f);
  CHECK(unit.getValue(address::kTremoloRateHz) == 5);
  CHECK(unit.saveState().panelJson.empty());
}

TEST_CASE("damaged values are clamped or take their default") {
  UnitState state = createState(kDepth, NAN);
  state.values[getIndex(address::kAutowahCutoffHz)] = -INFINITY;
  state.values[getIndex(address::kPhaserStages)] = 99;
  UnitCore unit;

  REQUIRE(unit.restoreState(state));

  CHECK(unit.getValue(kDepth) == 0.6f);
  CHECK(unit.getValue(address::kAutowahCutoffHz) == 200);
  CHECK(unit.getValue(address::kPhaserStages) == 3);
}

TEST_CASE("state with nothing usable leaves the sound as it is") {
  UnitCore unit;
  unit.setPanelValue(kDepth, 0.1f, 0);

  CHECK_FALSE(unit.restoreState(createState(kDepth, NAN)));

  CHECK(unit.getValue(kDepth) == 0.1f);
  CHECK(unit.getRestoreCount() == 0);
}

TEST_CASE("the host's bypass is neither saved nor restored") {
  UnitCore unit;
  unit.setValue(address::kHostBypass, 1, 0);
  UnitState state = unit.saveState();
  CHECK_FALSE(state.values[getIndex(address::kHostBypass)].has_value());

  state.values[getIndex(address::kHostBypass)] = 0;
  unit.restoreState(state);
  CHECK(unit.getValue(address::kHostBypass) == 1);
}

TEST_CASE("a restore is not automation, and discards earlier automation") {
  StrictHost host;
  host.unit.setHostValue(kDepth, 0.9f, 0);

  host.unit.restoreState(createState(kDepth, 0.1f));

  CHECK(host.unit.getAutomationAgeMs(kDepth, 0) == INFINITY);
  CHECK_FALSE(host.unit.takeHostChanges()[getIndex(kDepth)].has_value());
  CHECK(host.pollAutomation().empty());
}

TEST_CASE("writes from a panel that has not yet seen a restore are dropped") {
  UnitCore unit;
  const uint32_t staleCount = unit.getRestoreCount();
  UnitState state = createState(kDepth, 0.1f);
  state.panelJson = "restored";
  unit.restoreState(state);

  unit.setGestureValue(kDepth, 1, 80, staleCount, 0);
  unit.setPanelJson("stale", staleCount);

  CHECK(unit.getValue(kDepth) == 0.1f);
  CHECK(unit.saveState().panelJson == "restored");
}

TEST_CASE("an echo that arrives after a restore does not overwrite it") {
  StrictHost host;
  host.writeTilt(kDepth, 0.9f);
  const float published = host.pollAutomation().back().value;
  host.unit.restoreState(createState(kDepth, 0.1f));

  host.unit.setHostValue(kDepth, published, host.nowMs);

  CHECK(host.unit.getValue(kDepth) == 0.1f);
}

TEST_CASE("a parameter under tilt is saved where tilt has put it") {
  StrictHost host;
  host.writeTilt(kDepth, 0.9f);
  CHECK(host.unit.saveState().values[getIndex(kDepth)] == 0.9f);
}

}  // namespace teyura::unit

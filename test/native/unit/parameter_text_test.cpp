#include "parameter_text.h"

#include <set>

#include "strict_host.h"

namespace teyura::unit {
namespace {

const ParameterInfo& getParameter(uint32_t address) { return kParameters[getIndex(address)]; }

}  // namespace

TEST_CASE("hosts see 19 parameters with distinct names") {
  std::set<std::string> names;
  for (const ParameterInfo& parameter : kParameters) {
    if (isHostParameter(parameter)) names.insert(getDisplayName(parameter));
  }
  CHECK(names.size() == 19);
  CHECK(names.contains("Auto-Wah Cutoff"));
}

TEST_CASE("an identifier is the key without its effect") {
  CHECK(getIdentifier(getParameter(address::kRingmodMix)) == "mix");
  CHECK(getIdentifier(getParameter(address::kBypass)) == "bypass");
}

TEST_CASE("values and their strings convert both ways") {
  struct Example {
    uint32_t address;
    float value;
    std::string text;
  };
  const Example examples[] = {
      {address::kEffect, 4, "Auto-Wah"},          {address::kBypass, 1, "On"},
      {address::kTremoloShape, 1, "Square"},      {address::kPhaserStages, 0, "2"},
      {address::kFlangerFeedback, -0.5f, "-50%"}, {address::kFlangerRateHz, 0.05f, "0.05"},
      {address::kTremoloRateHz, 12.5f, "12.5"},   {address::kAutowahCutoffHz, 800, "800"},
  };
  for (const Example& example : examples) {
    CHECK(formatValue(getParameter(example.address), example.value) == example.text);
    CHECK(parseValue(getParameter(example.address), example.text) == example.value);
  }
}

TEST_CASE("a value outside the range formats safely") {
  CHECK(formatValue(getParameter(address::kEffect), 1e9f) == "Auto-Wah");
  CHECK(formatValue(getParameter(address::kEffect), NAN) == "");
}

TEST_CASE("typed text may differ in case, carry a unit or exceed the range") {
  CHECK(parseValue(getParameter(address::kTremoloShape), "SQUARE") == 1);
  CHECK(parseValue(getParameter(address::kAutowahCutoffHz), "1200 Hz") == 1200);
  CHECK(parseValue(getParameter(address::kAutowahCutoffHz), "99999") == 5000);
}

TEST_CASE("text that is not a value is refused") {
  for (const char* text : {"", "loud", "nan"}) {
    CHECK_FALSE(parseValue(getParameter(address::kRingmodMix), text).has_value());
    CHECK_FALSE(parseValue(getParameter(address::kEffect), text).has_value());
  }
}

}  // namespace teyura::unit

#include "strict_host.h"

namespace teyura::unit {

TEST_CASE("only mono, mono to stereo and stereo are accepted") {
  UnitCore unit;
  for (uint32_t inputCount = 0; inputCount <= 6; ++inputCount) {
    for (uint32_t outputCount = 0; outputCount <= 6; ++outputCount) {
      const bool expected = inputCount >= 1 && inputCount <= outputCount && outputCount <= 2;
      CHECK(unit.allocate({48000, {inputCount, outputCount}, 512}) == expected);
    }
  }
}

TEST_CASE("an invalid sample rate or block size is refused") {
  UnitCore unit;
  CHECK_FALSE(unit.allocate({0, {2, 2}, 512}));
  CHECK_FALSE(unit.allocate({NAN, {2, 2}, 512}));
  CHECK_FALSE(unit.allocate({48000, {2, 2}, 0}));
}

TEST_CASE("the unit renders the same samples as the bare engine") {
  StrictHost host;
  Audio expected = {host.getInput(0, 512), host.getInput(1, 512)};
  float* buffers[] = {expected[0].data(), expected[1].data()};
  TeyuraDsp* engine = teyura_create(48000, 512);
  teyura_process(engine, buffers, buffers, 2, 512);
  teyura_destroy(engine);

  CHECK(host.render(512) == expected);
}

TEST_CASE("mono to stereo carries the mono result on both outputs") {
  const Samples mono = StrictHost({48000, {1, 1}, 512}).render(2000)[0];
  CHECK(StrictHost({48000, {1, 2}, 512}).render(2000) == Audio{mono, mono});
}

TEST_CASE("null outputs are replaced with the unit's own buffers") {
  for (const ChannelLayout layout : kChannelLayouts) {
    const Audio expected = StrictHost({48000, layout, 512}).render(512);
    StrictHost host({48000, layout, 512});
    RenderBlock block = host.createBlock(512);

    REQUIRE(host.renderBlock(block) == RenderStatus::kOk);

    for (uint32_t channel = 0; channel < layout.outputCount; ++channel) {
      CHECK(Samples(block.outputs[channel], block.outputs[channel] + 512) == expected[channel]);
    }
  }
}

TEST_CASE("the input may be in the output buffers") {
  for (const ChannelLayout layout : kChannelLayouts) {
    StrictHost host({48000, layout, 512});
    Audio buffers = {host.getInput(0, 512), host.getInput(1, 512)};
    RenderBlock block = host.createBlock(512, {buffers[0].data(), buffers[1].data()});
    host.pullOverride = [&](ChannelPointers& inputs) {
      inputs = block.outputs;
      return true;
    };

    REQUIRE(host.renderBlock(block) == RenderStatus::kOk);

    buffers.resize(layout.outputCount);
    CHECK(buffers == StrictHost({48000, layout, 512}).render(512));
  }
}

TEST_CASE("each input may be in the other channel's output buffer") {
  StrictHost host;
  Audio buffers = {host.getInput(1, 512), host.getInput(0, 512)};
  RenderBlock block = host.createBlock(512, {buffers[0].data(), buffers[1].data()});
  host.pullOverride = [&](ChannelPointers& inputs) {
    inputs = {block.outputs[1], block.outputs[0]};
    return true;
  };

  REQUIRE(host.renderBlock(block) == RenderStatus::kOk);

  CHECK(buffers == StrictHost().render(512));
}

TEST_CASE("input memory that the host substitutes is left unchanged") {
  StrictHost host;
  const Samples expected = host.getInput(0, 512);
  Samples upstream = expected;
  host.pullOverride = [&](ChannelPointers& inputs) {
    inputs = {upstream.data(), upstream.data()};
    return true;
  };
  RenderBlock block = host.createBlock(512);

  REQUIRE(host.renderBlock(block) == RenderStatus::kOk);

  CHECK(upstream == expected);
}

TEST_CASE("a null input is silence, not the previous block") {
  StrictHost host;
  host.render(512);
  host.pullOverride = [](ChannelPointers& inputs) {
    inputs = {};
    return true;
  };
  CHECK(host.render(512) == Audio(2, Samples(512, 0)));
}

TEST_CASE("odd block sizes give the same sound in every effect") {
  for (uint32_t effect = 0; effect < kEffectCount; ++effect) {
    const auto renderInBlocks = [&](uint32_t blockFrameCount) {
      StrictHost host;
      host.unit.setHostValue(address::kEffect, effect, 0);
      return host.render(5000, blockFrameCount);
    };
    for (const uint32_t blockFrameCount : {1, 7, 137, 1023}) {
      CHECK(getMaxDifference(renderInBlocks(blockFrameCount), renderInBlocks(4096)) < 1e-5f);
    }
  }
}

TEST_CASE("an empty block succeeds") {
  StrictHost host;
  RenderBlock block = host.createBlock(0);
  CHECK(host.renderBlock(block) == RenderStatus::kOk);
}

TEST_CASE("a refused block leaves the output alone and keeps its events") {
  StrictHost host({48000, {2, 2}, 512});
  Samples output(513, 7);
  RenderBlock block = host.createBlock(512, {output.data(), output.data()});
  host.nextBlockEvents = {{10, address::kTremoloDepth, 0.9f, 0}};
  RenderStatus expected = RenderStatus::kOk;

  SUBCASE("oversized") {
    block.frameCount = 513;
    expected = RenderStatus::kTooManyFrames;
  }
  SUBCASE("wrong number of output buffers") {
    block.outputCount = 3;
    expected = RenderStatus::kWrongChannelCount;
  }
  SUBCASE("input error") {
    host.pullOverride = [](ChannelPointers&) { return false; };
    expected = RenderStatus::kInputFailed;
  }
  SUBCASE("deallocated") {
    host.unit.deallocate();
    expected = RenderStatus::kNotAllocated;
  }

  CHECK(host.renderBlock(block) == expected);
  CHECK(output == Samples(513, 7));
  CHECK(host.unit.getHostValue(address::kTremoloDepth) == 0.9f);
}

}  // namespace teyura::unit

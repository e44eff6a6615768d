#pragma once

#include <doctest/doctest.h>

#include <algorithm>
#include <cmath>
#include <deque>
#include <functional>
#include <numbers>
#include <vector>

#include "unit_core.h"

namespace teyura::unit {

using Samples = std::vector<float>;
/// One element for each channel.
using Audio = std::vector<Samples>;

inline constexpr RenderFormat kStereoFormat = {48000, {2, 2}, 4096};

/// Plays a sine into one unit, at a different pitch on each channel. Its buffers have the exact
/// size of the block, so that AddressSanitizer reports any overrun. Its clock advances with the
/// audio.
class StrictHost final : public RenderHost {
 public:
  explicit StrictHost(const RenderFormat& initialFormat = kStereoFormat) {
    allocate(initialFormat);
  }

  void allocate(const RenderFormat& newFormat) {
    REQUIRE(unit.allocate(newFormat));
    format = newFormat;
    sampleTime = 0;
  }

  /// The input of the next `frameCount` frames.
  Samples getInput(uint32_t channel, uint32_t frameCount) const {
    const double radiansPerFrame = 2 * std::numbers::pi * 330 * (channel + 1) / format.sampleRate;
    Samples samples(frameCount);
    for (uint32_t frame = 0; frame < frameCount; ++frame) {
      samples[frame] = amplitude * std::cos(radiansPerFrame * (sampleTime + frame));
    }
    return samples;
  }

  RenderBlock createBlock(uint32_t frameCount, ChannelPointers outputs = {}) const {
    return {sampleTime, frameCount, format.channels.outputCount, outputs};
  }

  RenderStatus renderBlock(RenderBlock& block) {
    const RenderStatus status = unit.render(block, *this, nowMs);
    sampleTime += block.frameCount;
    nowMs += 1000 * block.frameCount / format.sampleRate;
    return status;
  }

  Audio render(uint32_t frameCount, uint32_t blockFrameCount = 512) {
    Audio audio(format.channels.outputCount);
    for (uint32_t frame = 0; frame < frameCount; frame += blockFrameCount) {
      const uint32_t count = std::min(blockFrameCount, frameCount - frame);
      Audio buffers(kMaxChannelCount, Samples(count, NAN));
      RenderBlock block = createBlock(count, {buffers[0].data(), buffers[1].data()});
      REQUIRE(renderBlock(block) == RenderStatus::kOk);
      for (size_t channel = 0; channel < audio.size(); ++channel) {
        std::ranges::copy(buffers[channel], std::back_inserter(audio[channel]));
      }
    }
    return audio;
  }

  /// Publishes as the Audio Unit does.
  std::vector<AutomationEvent> pollAutomation() {
    unit.updateGestures(nowMs);
    const auto published = unit.takeAutomationEvents(nowMs);
    for (const auto& event : published) writeToTree(event);
    return published;
  }

  /// The parameter tree reports each write back at once.
  void writeToTree(const AutomationEvent& event) {
    unit.publishEvent(event, [&] { unit.setHostValue(event.address, event.value, nowMs); });
  }

  void writeTilt(uint32_t address, float value, float smoothingMs = 80) {
    unit.setGestureValue(address, value, smoothingMs, unit.getRestoreCount(), nowMs);
  }

  bool pullInput(ChannelPointers& inputs, uint32_t channelCount, uint32_t frameCount) override {
    blockEndTime_ = sampleTime + frameCount;
    if (pullOverride) return pullOverride(inputs);
    for (uint32_t channel = 0; channel < channelCount; ++channel) {
      std::ranges::copy(getInput(channel, frameCount), inputs[channel]);
    }
    return true;
  }

  std::optional<ParameterEvent> takeEvent() override {
    const bool isLaneDue = !lane.empty() && lane.front().sampleTime < blockEndTime_;
    auto& queue = isLaneDue ? lane : nextBlockEvents;
    if (queue.empty()) return std::nullopt;
    const ParameterEvent event = queue.front();
    queue.pop_front();
    if (onTakeEvent) onTakeEvent();
    return event;
  }

  UnitCore unit;
  RenderFormat format{};
  double sampleTime = 0;
  double nowMs = 0;
  float amplitude = 0.25f;
  /// Each is delivered in the block that contains its sample time.
  std::deque<ParameterEvent> lane;
  /// All are delivered in the next block, whatever their sample times.
  std::deque<ParameterEvent> nextBlockEvents;
  std::function<bool(ChannelPointers&)> pullOverride;
  /// Stands for another thread that writes in the middle of a block.
  std::function<void()> onTakeEvent;

 private:
  double blockEndTime_ = 0;
};

inline float getMaxDifference(const Audio& actual, const Audio& expected) {
  float maxDifference = 0;
  for (size_t channel = 0; channel < expected.size(); ++channel) {
    for (size_t frame = 0; frame < expected[channel].size(); ++frame) {
      const float difference = std::abs(actual.at(channel).at(frame) - expected[channel][frame]);
      if (std::isnan(difference)) return INFINITY;
      maxDifference = std::max(maxDifference, difference);
    }
  }
  return maxDifference;
}

inline uint32_t getIndex(uint32_t address) { return findParameterIndex(address).value(); }

}  // namespace teyura::unit

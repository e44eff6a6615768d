#include "render_kernel.h"

#include <algorithm>
#include <bit>

namespace teyura::unit {
namespace {

void storeMaximum(std::atomic<float>& maximum, float candidate) {
  if (candidate > maximum) maximum.store(candidate, std::memory_order_relaxed);
}

template <typename Visitor>
void forEachIndex(uint32_t mask, Visitor visit) {
  for (; mask != 0; mask &= mask - 1) visit(static_cast<uint32_t>(std::countr_zero(mask)));
}

/// A late or out-of-order event applies at `currentFrame`, and one past the block at its end.
uint32_t getEventFrame(const ParameterEvent& event, const RenderBlock& block,
                       uint32_t currentFrame) {
  const double offset = event.sampleTime - block.sampleTime;
  if (offset >= block.frameCount) return block.frameCount;
  return offset > currentFrame ? static_cast<uint32_t>(offset) : currentFrame;
}

}  // namespace

RenderKernel::RenderKernel() {
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    targets_[index] = Target{kParameters[index].defaultValue, 0};
    liveValues_[index] = kParameters[index].defaultValue;
  }
}

bool RenderKernel::allocate(const RenderFormat& format) {
  deallocate();
  if (std::ranges::count(kChannelLayouts, format.channels) == 0) return false;
  engine_.reset(teyura_create(format.sampleRate, format.maxFrameCount));
  if (!engine_) return false;

  format_ = format;
  msPerFrame_ = 1000 / format.sampleRate;
  meterIntervalFrames_ = static_cast<uint32_t>(format.sampleRate * kMeterIntervalMs / 1000);
  for (auto& buffer : buffers_) buffer.resize(format.maxFrameCount);
  pendingMask_ = ~kResetBit;
  return true;
}

void RenderKernel::deallocate() {
  engine_.reset();
  buffers_ = {};
  msPerFrame_ = 0;
}

RenderStatus RenderKernel::render(RenderBlock& block, RenderHost& host, EventFilter* filter) {
  if (const RenderStatus status = prepareBuffers(block, host); status != RenderStatus::kOk) {
    while (const auto event = host.takeEvent()) {
      if (const auto target = filterEvent(*event, filter)) setTarget(*target, 0);
    }
    return status;
  }

  applyPendingWrites();
  uint32_t currentFrame = 0;
  while (const auto event = host.takeEvent()) {
    const uint32_t eventFrame = getEventFrame(*event, block, currentFrame);
    processFrames(block, currentFrame, eventFrame);
    if (const auto target = filterEvent(*event, filter)) startRamp(*target, event->rampFrameCount);
    currentFrame = eventFrame;
  }
  processFrames(block, currentFrame, block.frameCount);

  unmeteredFrameCount_ += block.frameCount;
  if (unmeteredFrameCount_ >= meterIntervalFrames_) storeMeters();
  return RenderStatus::kOk;
}

void RenderKernel::setTarget(ValidValue target, float smoothingMs) {
  targets_[target.index] = Target{target.value, smoothingMs};
  pendingMask_ |= 1u << target.index;
}

void RenderKernel::setInputMuted(bool isMuted) {
  isInputMuted_ = isMuted;
  pendingMask_ |= kInputMuteBit;
}

std::optional<Peaks> RenderKernel::takePeaks() {
  if (!hasNewPeaks_.exchange(false)) return std::nullopt;
  return Peaks{inputPeak_.exchange(0), outputPeak_.exchange(0)};
}

inline RenderStatus RenderKernel::prepareBuffers(RenderBlock& block, RenderHost& host) {
  if (!engine_) return RenderStatus::kNotAllocated;
  if (block.frameCount > format_.maxFrameCount) return RenderStatus::kTooManyFrames;
  if (block.outputCount != format_.channels.outputCount) return RenderStatus::kWrongChannelCount;
  if (!pullInput(host, block.frameCount)) return RenderStatus::kInputFailed;

  for (uint32_t channel = 0; channel < block.outputCount; ++channel) {
    if (!block.outputs[channel]) block.outputs[channel] = buffers_[channel].data();
  }
  return RenderStatus::kOk;
}

bool RenderKernel::pullInput(RenderHost& host, uint32_t frameCount) {
  inputs_ = {buffers_[0].data(), buffers_[1].data()};
  if (!host.pullInput(inputs_, format_.channels.inputCount, frameCount)) return false;

  for (uint32_t channel = 0; channel < format_.channels.inputCount; ++channel) {
    if (inputs_[channel]) continue;
    inputs_[channel] = buffers_[channel].data();
    std::fill_n(inputs_[channel], frameCount, 0.0f);
  }
  if (format_.channels.inputCount == 1) inputs_[1] = inputs_[0];
  return true;
}

void RenderKernel::applyPendingWrites() {
  if (pendingMask_ == 0) return;
  const uint32_t pendingMask = pendingMask_.exchange(0);
  movingMask_ |= pendingMask & kParameterBits;
  forEachIndex(pendingMask & kParameterBits, [&](uint32_t index) {
    const Target target = targets_[index];
    teyura_set(engine_.get(), kParameters[index].address, target.value, target.smoothingMs);
  });
  if (pendingMask & kInputMuteBit) teyura_set_input_muted(engine_.get(), isInputMuted_);
  // Last, so that it jumps to the new values.
  if (pendingMask & kResetBit) teyura_reset(engine_.get());
}

inline std::optional<ValidValue> RenderKernel::filterEvent(const ParameterEvent& event,
                                                           EventFilter* filter) const {
  const auto target = validateValue(event.address, event.value);
  if (!target) return std::nullopt;
  if (filter && !filter->acceptEvent(*target, event.rampFrameCount * msPerFrame_))
    return std::nullopt;
  return target;
}

void RenderKernel::startRamp(ValidValue target, uint32_t rampFrameCount) {
  const uint32_t bit = 1u << target.index;
  // A write from earlier in this block would make the next block jump to the end of a ramp.
  if (pendingMask_.load(std::memory_order_relaxed) & bit) pendingMask_ &= ~bit;
  movingMask_ |= bit;
  targets_[target.index].store({target.value, 0}, std::memory_order_relaxed);
  teyura_ramp(engine_.get(), kParameters[target.index].address, target.value, rampFrameCount);
}

void RenderKernel::processFrames(const RenderBlock& block, uint32_t startFrame, uint32_t endFrame) {
  if (startFrame == endFrame) return;
  const uint32_t lastChannel = block.outputCount - 1;
  const ChannelPointers inputs{inputs_[0] + startFrame, inputs_[1] + startFrame};
  const ChannelPointers outputs{block.outputs[0] + startFrame,
                                block.outputs[lastChannel] + startFrame};
  teyura_process(engine_.get(), inputs.data(), outputs.data(), block.outputCount,
                 endFrame - startFrame);
}

void RenderKernel::storeMeters() {
  forEachIndex(movingMask_, [&](uint32_t index) {
    const float value = teyura_get_live_value(engine_.get(), kParameters[index].address);
    liveValues_[index].store(value, std::memory_order_relaxed);
    if (value == getTarget(index)) movingMask_ &= ~(1u << index);
  });
  storeMaximum(inputPeak_, teyura_take_input_peak(engine_.get()));
  storeMaximum(outputPeak_, teyura_take_output_peak(engine_.get()));
  hasNewPeaks_.store(true, std::memory_order_release);
  unmeteredFrameCount_ = 0;
}

}  // namespace teyura::unit

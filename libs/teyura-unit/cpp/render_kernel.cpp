#include "render_kernel.h"

#include <algorithm>

namespace teyura::unit {
namespace {

void storeMaximum(std::atomic<float>& maximum, float candidate) {
  if (candidate > maximum) maximum = candidate;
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
    slots_[index].target = Target{kParameters[index].defaultValue, 0};
    slots_[index].liveValue = kParameters[index].defaultValue;
  }
}

bool RenderKernel::allocate(const RenderFormat& format) {
  deallocate();
  if (std::ranges::count(kChannelLayouts, format.channels) == 0) return false;
  engine_.reset(teyura_create(format.sampleRate, format.maxFrameCount));
  if (!engine_) return false;

  format_ = format;
  for (auto& buffer : buffers_) buffer.resize(format.maxFrameCount);
  for (Slot& slot : slots_) slot.isPending = true;
  return true;
}

void RenderKernel::deallocate() {
  engine_.reset();
  buffers_ = {};
}

RenderStatus RenderKernel::render(RenderBlock& block, RenderHost& host) {
  if (const RenderStatus status = prepareBuffers(block, host); status != RenderStatus::kOk) {
    while (const auto event = host.takeEvent()) {
      if (const auto target = validateValue(event->address, event->value)) setTarget(*target, 0);
    }
    return status;
  }

  applyPendingWrites();
  uint32_t currentFrame = 0;
  while (const auto event = host.takeEvent()) {
    const uint32_t eventFrame = getEventFrame(*event, block, currentFrame);
    processFrames(block, currentFrame, eventFrame);
    applyEvent(*event);
    currentFrame = eventFrame;
  }
  processFrames(block, currentFrame, block.frameCount);
  storeMeters();
  return RenderStatus::kOk;
}

void RenderKernel::setTarget(ValidValue target, float smoothingMs) {
  slots_[target.index].target = Target{target.value, smoothingMs};
  slots_[target.index].isPending = true;
}

std::optional<Peaks> RenderKernel::takePeaks() {
  if (!hasNewPeaks_.exchange(false)) return std::nullopt;
  return Peaks{inputPeak_.exchange(0), outputPeak_.exchange(0)};
}

RenderStatus RenderKernel::prepareBuffers(RenderBlock& block, RenderHost& host) {
  if (!engine_) return RenderStatus::kNotAllocated;
  if (block.frameCount > format_.maxFrameCount) return RenderStatus::kTooManyFrames;
  if (block.outputCount != format_.channels.outputCount) return RenderStatus::kWrongChannelCount;
  if (!pullInput(host, block.frameCount)) return RenderStatus::kInputFailed;

  for (uint32_t channel = 0; channel < block.outputCount; ++channel) {
    if (!block.outputs[channel]) block.outputs[channel] = buffers_[channel].data();
  }
  return RenderStatus::kOk;
}

/// Leaves the input in `buffers_`. Memory that the host substitutes is copied, since it may be
/// another channel's output.
bool RenderKernel::pullInput(RenderHost& host, uint32_t frameCount) {
  ChannelPointers inputs = {buffers_[0].data(), buffers_[1].data()};
  if (!host.pullInput(inputs, format_.channels.inputCount, frameCount)) return false;

  for (uint32_t channel = 0; channel < format_.channels.inputCount; ++channel) {
    float* buffer = buffers_[channel].data();
    if (!inputs[channel]) {
      std::fill_n(buffer, frameCount, 0.0f);
    } else if (inputs[channel] != buffer) {
      std::copy_n(inputs[channel], frameCount, buffer);
    }
  }
  return true;
}

void RenderKernel::applyPendingWrites() {
  // Read first, so that the reset jumps to every value that was written before it was requested.
  const bool shouldReset = isResetPending_.exchange(false);
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    if (!slots_[index].isPending.exchange(false)) continue;
    const Target target = slots_[index].target;
    teyura_set(engine_.get(), kParameters[index].address, target.value, target.smoothingMs);
  }
  teyura_set_input_muted(engine_.get(), isInputMuted_);
  if (shouldReset) teyura_reset(engine_.get());
}

void RenderKernel::applyEvent(const ParameterEvent& event) {
  const auto target = validateValue(event.address, event.value);
  if (!target) return;
  slots_[target->index].target = Target{target->value, 0};
  teyura_ramp(engine_.get(), kParameters[target->index].address, target->value,
              event.rampFrameCount);
}

void RenderKernel::processFrames(const RenderBlock& block, uint32_t startFrame, uint32_t endFrame) {
  if (startFrame == endFrame) return;
  ChannelPointers inputs{};
  ChannelPointers outputs{};
  for (uint32_t channel = 0; channel < block.outputCount; ++channel) {
    const uint32_t inputChannel = format_.channels.inputCount == 1 ? 0 : channel;
    inputs[channel] = buffers_[inputChannel].data() + startFrame;
    outputs[channel] = block.outputs[channel] + startFrame;
  }
  teyura_process(engine_.get(), inputs.data(), outputs.data(), block.outputCount,
                 endFrame - startFrame);
}

void RenderKernel::storeMeters() {
  for (uint32_t index = 0; index < kParameterCount; ++index) {
    slots_[index].liveValue = teyura_get_live_value(engine_.get(), kParameters[index].address);
  }
  storeMaximum(inputPeak_, teyura_take_input_peak(engine_.get()));
  storeMaximum(outputPeak_, teyura_take_output_peak(engine_.get()));
  hasNewPeaks_ = true;
}

}  // namespace teyura::unit

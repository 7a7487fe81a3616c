/** Zero crossings of the sinc kernel on each side. */
const ZERO_CROSSING_COUNT = 5;
/** Fractional positions between two input samples that get a kernel. Exact for 44.1 and 48 kHz to 32 kHz. */
const PHASE_COUNT = 640;

/** Returns `PHASE_COUNT` Hann-windowed sinc kernels. `cutoff` is a fraction of the input's Nyquist frequency. */
function createKernels(tapCount: number, cutoff: number): Float32Array {
  const kernels = new Float32Array(PHASE_COUNT * tapCount);
  for (let phase = 0; phase < PHASE_COUNT; phase++) {
    for (let tap = 0; tap < tapCount; tap++) {
      const distance = tap + 1 - tapCount / 2 - phase / PHASE_COUNT;
      const angle = Math.PI * distance * cutoff;
      const taper = Math.cos((Math.PI * distance) / tapCount) ** 2;
      kernels[phase * tapCount + tap] = cutoff * taper * (angle === 0 ? 1 : Math.sin(angle) / angle);
    }
  }
  return kernels;
}

/** A polyphase resampler. libsamplerate's WebAssembly build would take over half as long as the inference. */
export function resampleAudio(samples: Float32Array, inputRate: number, outputRate: number): Float32Array {
  if (inputRate === outputRate) return samples;
  const cutoff = Math.min(1, outputRate / inputRate);
  const tapCount = 4 * Math.ceil(ZERO_CROSSING_COUNT / cutoff / 2);
  const kernels = createKernels(tapCount, cutoff);
  const padded = new Float32Array(samples.length + tapCount);
  padded.set(samples, tapCount / 2 - 1);

  const output = new Float32Array(Math.floor((samples.length * outputRate) / inputRate));
  const phaseStep = (inputRate * PHASE_COUNT) / outputRate;
  for (let index = 0; index < output.length; index++) {
    const position = Math.floor(index * phaseStep + 0.5);
    let inputIndex = Math.floor(position / PHASE_COUNT);
    let kernelIndex = (position - inputIndex * PHASE_COUNT) * tapCount;
    const endIndex = inputIndex + tapCount;
    let sum = 0;
    // Four taps an iteration, which is markedly faster in V8.
    for (; inputIndex < endIndex; inputIndex += 4, kernelIndex += 4) {
      sum +=
        (padded[inputIndex] ?? 0) * (kernels[kernelIndex] ?? 0) +
        (padded[inputIndex + 1] ?? 0) * (kernels[kernelIndex + 1] ?? 0) +
        (padded[inputIndex + 2] ?? 0) * (kernels[kernelIndex + 2] ?? 0) +
        (padded[inputIndex + 3] ?? 0) * (kernels[kernelIndex + 3] ?? 0);
    }
    output[index] = sum;
  }
  return output;
}

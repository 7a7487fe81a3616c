/** Zero crossings of the sinc kernel on each side. */
const ZERO_CROSSING_COUNT = 8;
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
  const tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  const kernels = createKernels(tapCount, cutoff);
  const padded = new Float32Array(samples.length + tapCount);
  padded.set(samples, tapCount / 2 - 1);

  const output = new Float32Array(Math.floor((samples.length * outputRate) / inputRate));
  for (let index = 0; index < output.length; index++) {
    const position = Math.round((index * inputRate * PHASE_COUNT) / outputRate);
    const inputOffset = Math.floor(position / PHASE_COUNT);
    const kernelOffset = (position - inputOffset * PHASE_COUNT) * tapCount;
    let sum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      sum += (padded[inputOffset + tap] ?? 0) * (kernels[kernelOffset + tap] ?? 0);
    }
    output[index] = sum;
  }
  return output;
}

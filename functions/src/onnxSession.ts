import { existsSync } from 'node:fs';
import path from 'node:path';
import type { InferenceSession } from 'onnxruntime-node';
import { ApiError } from './apiError';

/** Imports onnxruntime. Its Linux build reports to Microsoft unless the variable is set before it loads. */
export async function importOnnxRuntime(): Promise<typeof import('onnxruntime-node')> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}

/** Returns the path of `fileName` in `modelDirectory`, or throws `model_unavailable`. */
export function resolveModelFile(modelDirectory: string, fileName: string): string {
  const filePath = path.join(modelDirectory, fileName);
  if (!existsSync(filePath)) {
    throw new ApiError(
      'model_unavailable',
      `Model file ${fileName} is missing. Run npm run models:download.`,
    );
  }
  return filePath;
}

export async function createOnnxSession(
  modelDirectory: string,
  fileName: string,
  options: InferenceSession.SessionOptions,
): Promise<InferenceSession> {
  const filePath = resolveModelFile(modelDirectory, fileName);
  const onnxRuntime = await importOnnxRuntime();
  return onnxRuntime.InferenceSession.create(filePath, options);
}

import type { ChatRequest, ChatResponse } from '@fernlark/contract';
import { ApiError } from '@fernlark/functions/src/apiError';
import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';

export type ChatResponder = (request: ChatRequest) => Promise<ChatResponse>;

export function loadChatResponder(_dependencies: {
  catalog: SpeciesCatalog;
  directories: AssetDirectories;
}): Promise<ChatResponder> {
  return Promise.reject(new ApiError('model_unavailable', 'The intent classifier is not built.'));
}

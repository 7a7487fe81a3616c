import type { Find } from '@fernlark/mobile/app/datatypes/find';

export const queryKeys = {
  launch: () => ['launch'] as const,
  plan: () => ['plan'] as const,
  /** The record changes only together with the chosen candidate. */
  identification: ({ id, chosenCandidateId }: Find) => ['identification', id, chosenCandidateId] as const,
  chat: (findId: string) => ['chat', findId] as const,
  speciesSearch: (query: string) => ['speciesSearch', query] as const,
};

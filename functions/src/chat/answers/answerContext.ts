import type { ChatContent } from '@fernlark/functions/src/chat/chatContent';
import type { Subject } from '@fernlark/functions/src/chat/subject';
import type { SpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import type { KeywordExtractor } from './keywords';

/** What an answer is composed from, apart from the question itself. */
export interface AnswerContext {
  catalog: SpeciesCatalog;
  content: ChatContent;
  extractKeywords: KeywordExtractor;
  ownSubject: Subject;
  /** The earlier answers, as displayed, oldest first. */
  earlierAnswers: string[];
}

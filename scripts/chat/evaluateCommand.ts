import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadChatResponder } from '@fernlark/functions/src/chat/chatResponder';
import { loadSpeciesCatalog } from '@fernlark/functions/src/species/speciesCatalog';
import { ASSET_DIRECTORIES } from '../repositoryPaths';
import { askQuestions, judgeResponse, readEvaluationCases, type Outcome } from './evaluation';

const HELD_OUT_PATH = path.join(import.meta.dirname, 'questions', 'heldOut.tsv');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: 'boolean' } },
});
const filePaths = positionals.length > 0 ? positionals : [HELD_OUT_PATH];
const cases = (await Promise.all(filePaths.map(readEvaluationCases))).flat();
const catalog = await loadSpeciesCatalog(ASSET_DIRECTORIES);
const answerQuestion = await loadChatResponder({ catalog, directories: ASSET_DIRECTORIES });

const outcomes: Outcome[] = [];
for (const { earlierQuestions, question, expectedFact, ...species } of cases) {
  const questions = [...earlierQuestions.split(' >> ').filter(Boolean), question];
  const response = await askQuestions(answerQuestion, species, questions);
  const outcome = judgeResponse(expectedFact, response);
  outcomes.push(outcome);
  if (values.verbose || !['answered', 'refused'].includes(outcome)) {
    console.log(
      `${outcome} [${species.commonName}] ${questions.join(' >> ')}\n  ${response.topic}: ${response.text}`,
    );
  }
}

function printShare(label: string, outcome: Outcome, totalCount: number): void {
  const count = outcomes.filter((other) => other === outcome).length;
  console.log(`${label}: ${count} of ${totalCount} (${((100 * count) / totalCount).toFixed(1)} %)`);
}

const validCount = cases.filter(({ expectedFact }) => expectedFact !== '').length;
printShare('Answered with the expected fact', 'answered', validCount);
printShare('Admitted not knowing', 'admitted', validCount);
printShare('Answered without the expected fact', 'wrong', validCount);
printShare('Valid questions refused', 'wronglyRefused', validCount);
printShare('Off-topic questions refused', 'refused', cases.length - validCount);

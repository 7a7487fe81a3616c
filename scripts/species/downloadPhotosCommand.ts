import { parseArgs } from 'node:util';
import { downloadPhotos } from './downloadPhotos';

const { values } = parseArgs({ options: { profiled: { type: 'boolean' } } });
const { savedCount, failures, isInterrupted } = await downloadPhotos(values.profiled ? 'profiled' : 'all');

for (const { file, reason } of failures) console.error(`${file}: ${reason}`);
console.log(`Saved ${savedCount} new species photos; ${failures.length} failed.`);
if (isInterrupted) {
  console.error('The download stopped after repeated failures. Run it again to continue.');
  process.exitCode = 1;
}

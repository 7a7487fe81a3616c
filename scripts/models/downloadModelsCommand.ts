import { downloadModels, formatModelFailures } from './downloadModels';

const failures = await downloadModels();
if (failures.length > 0) {
  console.error(formatModelFailures(failures));
  process.exitCode = 1;
} else {
  console.log('All model files are in place.');
}

// npm run replay -- FILE...: prints one JSON line for each prompt, alert and finish.
import { readFileSync } from 'node:fs';
import { replay } from './replay.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run replay -- FILE...  (docs/safety-rules.md gives the format)');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    for (const happening of replay(JSON.parse(readFileSync(file, 'utf8')))) {
      console.log(JSON.stringify({ file, ...happening }));
    }
  } catch (error) {
    console.error(`${file} could not be replayed: ${error.message}`);
    process.exitCode = 1;
  }
}

// Usage: npm run content:version. Increments the content version if the chapters have changed.
import { writeFileSync } from 'node:fs';
import { allChapters } from '../../content/allChapters';
import manifest from '../../content/manifest.json';
import { computeChecksum } from './checksum';

const checksum = computeChecksum(allChapters);
const version = checksum === manifest.checksum ? manifest.version : manifest.version + 1;

writeFileSync('content/manifest.json', `${JSON.stringify({ version, checksum }, null, 2)}\n`);
console.log(`content version is ${version}`);

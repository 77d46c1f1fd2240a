import { allChapters } from '../../content/allChapters';
import manifest from '../../content/manifest.json';
import { computeChecksum } from './checksum';

test('the content version covers the current chapters (if not, run `npm run content:version`)', () => {
  expect(computeChecksum(allChapters)).toBe(manifest.checksum);
});

// Usage: npm run content:check [-- FILE...]. Without arguments, checks every chapter.
import { findViolations, listChapterPaths, readChapterFile } from './findViolations';

const requestedPaths = process.argv.slice(2);
const filePaths = requestedPaths.length > 0 ? requestedPaths : listChapterPaths();
const violations = findViolations(filePaths.map(readChapterFile));

violations.forEach(violation => console.error(violation));
console.log(`${filePaths.length} files checked, ${violations.length} violations`);
process.exitCode = violations.length === 0 ? 0 : 1;

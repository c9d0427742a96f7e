import { REPOSITORY_ROOT, writeApiFiles } from './apiFiles.js';

await writeApiFiles(REPOSITORY_ROOT);

import { getDevBaseUrl } from './devConfig.js';
import { signInTestSubject } from './signInClient.js';

const [subject] = process.argv.slice(2);
if (!subject?.trim()) {
  console.error('Usage: npm run -s dev:login --prefix server -- <subject>');
  process.exit(2);
}

const baseUrl = getDevBaseUrl(process.env);
try {
  const { accessToken, refreshToken } = await signInTestSubject({ baseUrl, subject });
  console.log(JSON.stringify({ accessToken, refreshToken }));
} catch (error) {
  console.error(`Cannot sign in to the dev server at ${baseUrl} (${String(error)}): check PORT`);
  process.exitCode = 1;
}

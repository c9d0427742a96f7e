import type { StoredCv } from '../../src/generated';
import { getCvCard } from './cvList';
import { expect, test as phoneTest } from './fixtures';

/** `cv` is on the server, and on the phone's list. */
export const test = phoneTest.extend<{ cv: StoredCv }>({
  async cv({ page, phone, account }, use) {
    const cv = await account.seedCv({
      title: 'Main',
      fullName: 'Ada Yılmaz',
      headline: 'Original',
    });
    await phone.signIn(account);
    await expect(getCvCard(page, 'Main')).toBeVisible();
    await use(cv);
  },
});

export { expect };

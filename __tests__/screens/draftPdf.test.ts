import { renderDraftPdf, writeTemporaryPdf } from '../../src/screens/preview/draftPdf';
import { createBlankCv } from '../../src/cv/blankCv';
import { signOut } from '../../src/store/sessionThunks';
import { createFakeServer } from '../support/fakeServer';
import { createPhone } from '../support/fakeServerPhone';

it('leaves no file for a PDF whose rendering ends after sign-out', async () => {
  const phone = createPhone(createFakeServer());
  await phone.signIn();
  const pdf = await phone.dispatch(renderDraftPdf(createBlankCv('Main', 'en')));
  await phone.dispatch(signOut());

  await expect(phone.dispatch(writeTemporaryPdf('export', pdf))).rejects.toThrow('dropped');

  expect(phone.files.size).toBe(0);
});

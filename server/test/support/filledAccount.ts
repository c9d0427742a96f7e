import { runWithAllowance } from '../../src/usage/allowances.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { createFullCv } from './cvFixtures.js';

/** An Apple user with a row in every table of user data. All its text contains `marker`. */
export async function createFilledAccount(server, marker: string) {
  const user = await server.signIn({ provider: 'platform', subject: marker });
  const { body: cv } = await user.saveCv(createFullCv(marker)).expect(200);
  await user.savePhoto(cv);
  const { body: deletedCv } = await user.saveCv().expect(200);
  await user.delete(`/cvs/${deletedCv.id}?version=1`).expect(204);
  await user
    .purchase(addMilliseconds(server.clock.now(), DAY_MS), { purchaseId: marker })
    .expect(200);
  const charge = { userId: user.userId, feature: 'assistant' };
  await runWithAllowance(server.dependencies, charge, async () => undefined);
  return { user, cv, identifiers: [marker, user.userId, cv.id, deletedCv.id, cv.photoKey] };
}

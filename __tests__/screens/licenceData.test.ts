import { dependencies } from '../../package.json';
import { getLibraryLicences } from '../../src/screens/licences/licenceData';

describe('library licences', () => {
  it('covers every dependency of the app (else run `npm run build:licences`)', () => {
    const names = getLibraryLicences().map(({ name }) => name);

    expect(Object.keys(dependencies).filter(name => !names.includes(name))).toEqual([]);
  });

  it('has the terms of every MIT licence, also where the package has no licence file', () => {
    const incompleteLicences = getLibraryLicences().filter(
      ({ licenceId, text }) =>
        licenceId === 'MIT' && !text.includes('Permission is hereby granted'),
    );

    expect(incompleteLicences).toEqual([]);
  });
});

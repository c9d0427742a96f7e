import { createCopyTitle } from '../../src/screens/cvList/copyTitle';

describe('createCopyTitle', () => {
  it('appends the word for a copy', () => {
    expect(createCopyTitle('Ana', 'kopya', ['Ana'])).toBe('Ana (kopya)');
  });

  it('numbers a copy whose title is taken', () => {
    expect(createCopyTitle('Main', 'copy', ['Main (copy)', 'Main (copy 2)'])).toBe('Main (copy 3)');
  });

  it('does not stack suffixes on a copy of a copy', () => {
    expect(createCopyTitle('Main (copy)', 'copy', ['Main (copy)'])).toBe('Main (copy 2)');
  });

  it('shortens a title of 60 characters to make room for the suffix', () => {
    expect(createCopyTitle('a'.repeat(60), 'copy', [])).toBe(`${'a'.repeat(53)} (copy)`);
  });

  it('does not cut an emoji in half', () => {
    expect(createCopyTitle('🚀'.repeat(30), 'copy', [])).toBe(`${'🚀'.repeat(26)} (copy)`);
  });
});

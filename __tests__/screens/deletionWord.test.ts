import { matchesDeletionWord } from '../../src/screens/deleteAccount/deletionWord';

describe('matchesDeletionWord', () => {
  it.each(['DELETE', 'delete', 'Delete ', ' D E L E T E', 'delete. ', '\u200Bdelete\u00A0'])(
    'accepts %j for DELETE',
    text => {
      expect(matchesDeletionWord(text, 'DELETE')).toBe(true);
    },
  );

  it.each(['SİL', 'SIL', 'sil', 'sıl', 'Sil ', 'SI\u0307L'])('accepts %j for SİL', text => {
    expect(matchesDeletionWord(text, 'SİL')).toBe(true);
  });

  it.each(['', ' ', 'DELET', 'DELETED', "don't delete", 'SİL'])('refuses %j for DELETE', text => {
    expect(matchesDeletionWord(text, 'DELETE')).toBe(false);
  });

  it('refuses "silme", which means "do not delete"', () => {
    expect(matchesDeletionWord('silme', 'SİL')).toBe(false);
  });
});

import { createTestDatabase } from '@/tests/support/fixtures';

import { createFolder } from './folderRepository';

describe('the database', () => {
  it('keeps an unrelated concurrent write when a transaction rolls back', async () => {
    const { database } = await createTestDatabase();
    const failedTransaction = database.runTransaction(async (transaction) => {
      await createFolder(transaction, 'Rolled back');
      throw new Error('failure');
    });
    await Promise.allSettled([failedTransaction, createFolder(database, 'Kept')]);
    expect(await database.getAll('SELECT name FROM folders')).toEqual([{ name: 'Kept' }]);
  });

  it('reports a full disk, and not the failed rollback after it', async () => {
    const { database } = await createTestDatabase();
    await database.getAll('PRAGMA max_page_count = 1');
    await expect(createFolder(database, 'a'.repeat(100_000))).rejects.toThrow(
      'database or disk is full',
    );
  });

  it('stores text with quotes and SQL as text', async () => {
    const { database } = await createTestDatabase();
    await createFolder(database, `O'Brien"; DROP TABLE folders; --`);
    expect(await database.getAll('SELECT name FROM folders')).toEqual([
      { name: `O'Brien"; DROP TABLE folders; --` },
    ]);
  });
});

import range from 'lodash/range';

import { createSampleRecord, createTestDatabase } from '@/tests/support/fixtures';

import { listRecordsByFolder } from './recordListQueries';

async function readPages(records) {
  const { database, folderIds } = await createTestDatabase({ records });
  const pages = [];
  let cursor = null;
  do {
    const page = await listRecordsByFolder(
      database,
      { folderId: folderIds['Plot A'], fieldId: null },
      cursor,
    );
    pages.push(page.records.map(({ fieldLabel }) => fieldLabel));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

describe('listRecordsByFolder', () => {
  it('orders by instant and not by local time', async () => {
    const pages = await readPages([
      createSampleRecord({ fieldLabel: 'later', capturedAt: '2026-05-31T20:00:00-05:00' }),
      createSampleRecord({ fieldLabel: 'earlier', capturedAt: '2026-06-01T00:30:00+09:00' }),
    ]);
    expect(pages).toEqual([['later', 'earlier']]);
  });

  it('pages through records of one instant without a gap or a repeat', async () => {
    const labels = range(130).map(String);
    const pages = await readPages(labels.map((fieldLabel) => createSampleRecord({ fieldLabel })));
    expect(pages).toHaveLength(3);
    expect(pages.flat().reverse()).toEqual(labels);
  });
});

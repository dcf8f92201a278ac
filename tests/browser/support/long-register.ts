import type { Page } from '@playwright/test';

import { alterDatabase } from './stored-database';

/** Adds drawings 24-1187-B1, 24-1187-B2, … that show the first one's sheet, and ends on Projects. */
export async function lengthenRegister(page: Page, count: number) {
  const sheet = 'projectId, imagePath, thumbnailPath, pdfPath, widthPx, heightPx, sourceType';
  await alterDatabase(
    page,
    `WITH RECURSIVE beams(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM beams WHERE n < ${count})
     INSERT INTO drawings (id, number, title, revision, sortOrder, ${sheet})
     SELECT 'beam-' || n, '24-1187-B' || n, 'Beam ' || n, '0', 10 + n, ${sheet}
     FROM beams, (SELECT * FROM drawings LIMIT 1)`,
  );
  await page.goto('/');
}

import { readFileName } from './file-name';

test.each([
  ['B101.pdf', 'B101', '', '', ''],
  ['Shop/Beams/B101_R0.PDF', 'B101', '', '0', ''],
  ['1042 - Rev 2.pdf', '1042', '', '2', ''],
  ['S-101_RevB_Column splices.pdf', 'S-101', '', 'B', 'Column splices'],
  ['S2.01 - Framing plan, level 2 (Rev. C).pdf', 'S2.01', '', 'C', 'Framing plan, level 2'],
  ['Column splices S-101 [P02].png', 'S-101', '', 'P02', 'Column splices'],
  ['6-P-1201-01_Sh02_Rev0.pdf', '6-P-1201-01', '2', '0', ''],
  ['ISO-7 3 of 5.pdf', 'ISO-7', '3', '', ''],
  ['2041_ST_001_A.pdf', '2041_ST_001', '', 'A', ''],
  ['FR 3000.01 Main frame.pdf', 'FR 3000.01', '', '', 'Main frame'],
  ['003 - S-103 Roof.pdf', 'S-103', '', '', 'Roof'],
  ['2026-11-30_S-104 (1).pdf', 'S-104', '', '', ''],
  ['S-105 Revised stair.pdf', 'S-105', '', '', 'Revised stair'],
  ['S-106 Stair A.pdf', 'S-106', '', '', 'Stair A'],
  ['W-100-R1.pdf', 'W-100-R1', '', '', ''],
  ['Level 2 framing.pdf', '', '', '', 'Level 2 framing'],
  ['IMG_2041.JPG', '', '', '', ''],
])('%s', (name, number, sheet, revision, title) => {
  expect(readFileName(name)).toEqual({ number, sheet, revision, title });
});

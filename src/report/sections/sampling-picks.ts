import { pickKindText, pickStateText, picksText } from '@/domain/sampling/picks';
import { formatInstant } from '@/lib/dates';

import type { Section } from '../composition';
import { writeTable } from '../parts/table';

const TITLE = 'Welds picked for examination';

export const samplingPicks: Section = {
  title: TITLE,
  isWanted: ({ sampling }) => Boolean(sampling?.picks.length),
  work: ({ sampling }) => sampling?.picks.length ?? 0,
  write: (composition) =>
    writeTable(composition, {
      title: TITLE,
      note: `Every pick in these lots, oldest first: ${picksText(composition.snapshot.sampling?.picks ?? [])}`,
      whenEmpty: 'No weld has been picked.',
      items: composition.snapshot.sampling?.picks ?? [],
      columns: [
        { head: 'Weld', text: ({ weldName }) => weldName, style: composition.type.strong },
        { head: 'Method', text: ({ method }) => method },
        { head: 'Lot', text: ({ lot }) => lot },
        { head: 'Welder', text: ({ welder }) => welder },
        { head: 'How', text: pickKindText },
        { head: 'Picked', text: ({ pickedAt }) => formatInstant(pickedAt) },
        { head: 'By', text: ({ pickedBy }) => pickedBy },
        { head: 'Now', text: pickStateText },
      ],
    }),
};

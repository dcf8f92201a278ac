import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Project } from '@/domain/records';
import { EXAMINATION_KEYS, EXAMINATION_NAMES } from '@/domain/records/examination';
import { countOf, joinParts } from '@/domain/records/wording';
import {
  nextReportNumber,
  reportNumberFault,
  type Numbering,
} from '@/domain/reports/report-number';
import { SERIES } from '@/domain/reports/report-series';
import { Button } from '@/ui/button';
import { Fold } from '@/ui/fold';
import { TextField } from '@/ui/text-field';
import { TitleBlock } from '@/ui/title-block';

import type { Choosing } from './use-report-choices';

interface Props {
  project: Project;
  numbering: Numbering;
  choosing: Choosing;
}

export function CoverChoices({ project, numbering, choosing }: Props): ReactElement {
  const { number } = choosing.choices;
  const { noun } = SERIES[numbering.series];
  const next = nextReportNumber(numbering);
  const given = EXAMINATION_KEYS.filter((key) => project.examination[key]);
  return (
    <Fold
      title="Number and details"
      summary={joinParts(
        `${noun} ${number.trim() || next}`,
        given.length > 0 ? countOf(given.length, 'examination detail') : 'No examination details',
      )}
    >
      <TextField
        isCode
        label={`${noun} number`}
        hint={`Left empty, it is ${next}.`}
        value={number}
        error={reportNumberFault(number, numbering) ?? undefined}
        onChangeText={(typed) => choosing.change({ number: typed })}
      />
      <TitleBlock facts={given.map((key) => [EXAMINATION_NAMES[key], project.examination[key]])} />
      <Button
        icon={Pencil}
        label="Examination details"
        onPress={() => router.navigate(`/projects/${project.id}/edit?show=examination`)}
      />
    </Fold>
  );
}

import { useState, type ReactElement } from 'react';

import { sayWhoIsInspecting } from '@/data/commands/projects/inspecting-here';
import { listCandidates, requireInspector } from '@/data/queries/projects/inspectors';
import { getNumbering } from '@/data/queries/reports/reports';
import type { Store } from '@/data/store';
import type { Id, Inspector } from '@/domain/records';
import { joinParts } from '@/domain/records/wording';
import { nextReportNumber } from '@/domain/reports/report-number';
import { ask, type Answer } from '@/ui/ask';
import { toast } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';

import { askForNewInspector } from './ask-for-new-inspector';

export const WHO_IS_INSPECTING = 'Who is inspecting here?';

export type Person = Inspector | 'new';

export function answersAmong(candidates: readonly Inspector[]): Answer<Person>[] {
  const people = candidates.map((value) => {
    const { id, name, certNumber, company } = value;
    const hasNamesake = candidates.some((other) => other.name === name && other.id !== id);
    return { value, label: `I am ${joinParts(name, hasNamesake && (certNumber ?? company))}` };
  });
  return [...people, { value: 'new', label: 'New inspector' }];
}

export function MovedChoice({ onChange }: { onChange: (hasMoved: boolean) => void }): ReactElement {
  const [isOn, setOn] = useState(false);
  return (
    <Toggle
      role="checkbox"
      label="The old device is lost or retired"
      detail="This one goes on with its numbers"
      isOn={isOn}
      onChange={(hasMoved) => {
        setOn(hasMoved);
        onChange(hasMoved);
      }}
    />
  );
}

/** False if the user backs out of naming a new inspector. */
export async function inspectAs(
  store: Store,
  projectId: Id,
  person: Person,
  hasMoved: boolean,
): Promise<boolean> {
  const who = person === 'new' ? await askForNewInspector(store) : person.id;
  if (!who) return false;
  await sayWhoIsInspecting(store, projectId, { who, hasMoved });
  const [{ name }, numbering] = await store.read((db) =>
    Promise.all([requireInspector(db, projectId), getNumbering(db, projectId, 'report')]),
  );
  toast(`${name} is inspecting here. The next report is ${nextReportNumber(numbering)}.`);
  return true;
}

/** The card's question as a dialog. False if the user backs out. */
export async function askWhoIsInspecting(store: Store, projectId: Id): Promise<boolean> {
  let hasMoved = false;
  const person = await ask({
    title: WHO_IS_INSPECTING,
    message:
      'This project came from a file. What you record or sign here goes in the name you choose.',
    body: <MovedChoice onChange={(isOn) => (hasMoved = isOn)} />,
    answers: answersAmong(await store.read((db) => listCandidates(db, projectId))),
  });
  return person !== null && inspectAs(store, projectId, person, hasMoved);
}

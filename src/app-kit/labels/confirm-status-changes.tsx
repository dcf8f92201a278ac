import { Fragment } from 'react';

import type { StatusPreview } from '@/data/queries/statuses/status-previews';
import { countOf } from '@/domain/records/wording';
import { changedCount } from '@/domain/statuses/status-changes';
import { ask } from '@/ui/ask';
import { Text } from '@/ui/text';

import { StatusChangeList } from './status-change-list';

/** Returns whether to go on. It asks nothing where no status would change. */
export async function confirmStatusChanges(
  previews: readonly StatusPreview[],
  { namesProjects = false } = {},
): Promise<boolean> {
  const count = changedCount(previews.flatMap(({ changes }) => changes));
  if (count === 0) return true;
  const counted = countOf(count, 'status', 'statuses');
  const answer = await ask({
    title: `${counted} will change`,
    body: previews.map(({ projectName, changes }, index) => (
      <Fragment key={index}>
        {namesProjects && <Text variant="label">{projectName}</Text>}
        <StatusChangeList changes={changes} />
      </Fragment>
    )),
    answers: [{ value: true, label: `Change ${counted}`, kind: 'main' }],
  });
  return answer ?? false;
}

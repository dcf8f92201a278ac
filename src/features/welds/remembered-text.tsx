import type { ReactElement } from 'react';

import { listRecentValues, type RememberedField } from '@/data/queries/recent-values';
import type { Id } from '@/domain/records';

import { SuggestedText } from '../forms/suggested-text';
import { useRead } from '../store/use-read';

interface Props {
  projectId: Id;
  name: RememberedField;
  label: string;
  isCode?: boolean;
  pickList?: readonly string[];
}

/** Offers what the project's other welds have in this field, then the trade's usual words. */
export function RememberedText({ projectId, pickList = [], ...text }: Props): ReactElement {
  const recent = useRead(listRecentValues, projectId, text.name) ?? [];
  return <SuggestedText {...text} autoCorrect={false} suggestions={[...recent, ...pickList]} />;
}

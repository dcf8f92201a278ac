import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStatuses } from '@/app-kit/labels/use-statuses';
import type { MapWeld } from '@/domain/map/map-weld';
import { countOf, joinParts, weldName } from '@/domain/records/wording';
import { awaitingWords } from '@/domain/statuses/status-words';
import { weldIdKey } from '@/domain/welds/weld-ids';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { BottomModal } from '@/ui/modal';
import { StatusDot } from '@/ui/status-dot';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

const MOST_ROWS = 12;

export interface Choice {
  title: string;
  welds: MapWeld[];
  onPick: (weld: MapWeld) => void;
}

interface Props extends Choice {
  onClose: () => void;
}

export function WeldChooser({ title, welds, onPick, onClose }: Props): ReactElement {
  const statuses = useStatuses();
  const [search, setSearch] = useState('');
  const key = weldIdKey(search);
  const found = welds.filter(({ code }) => weldIdKey(code).includes(key));
  const more = found.length - MOST_ROWS;
  return (
    <BottomModal visible title={title} onClose={onClose}>
      {welds.length > MOST_ROWS && (
        <TextField label="Search" value={search} onChangeText={setSearch} />
      )}
      <View>
        {found.slice(0, MOST_ROWS).map((weld) => {
          const status = statuses.of(weld.statusId);
          return (
            <ListRow
              key={weld.id}
              aria-label={weldName(weld.code, status.name)}
              title={weld.code}
              detail={joinParts(status.name, awaitingWords(weld))}
              leading={<StatusDot status={status} size={32} />}
              onPress={() => {
                onClose();
                onPick(weld);
              }}
            />
          );
        })}
      </View>
      {found.length === 0 && <Text tone="textMuted">No weld ID here contains that.</Text>}
      {more > 0 && <Text tone="textMuted">Search to reach {countOf(more, 'more weld')}.</Text>}
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </BottomModal>
  );
}

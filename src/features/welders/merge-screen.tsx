import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/app-kit/actions/use-action';
import { confirmStatusChanges } from '@/app-kit/labels/confirm-status-changes';
import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useStore } from '@/app-kit/queries/store-context';
import { keepResumedUndo } from '@/app-kit/undo/undoable';
import { mergeStamps } from '@/data/commands/welders/merge-stamps';
import { previewStampMerge } from '@/data/queries/statuses/status-previews';
import { countOf, joinParts } from '@/domain/records/wording';
import { likenessKey, type RegisteredWelder } from '@/domain/welders/register';
import type { StampMerge } from '@/domain/welders/respelling';
import { welderName } from '@/domain/welders/welder-words';
import { ask, type Answer } from '@/ui/ask';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { useWelderOfRoute } from './welder-routes';

function askWhichToKeep(a: RegisteredWelder, b: RegisteredWelder): Promise<StampMerge | null> {
  const [more, fewer] = a.weldCount > b.weldCount ? [a, b] : [b, a];
  const rivals = (['name', 'company'] as const).flatMap((key) =>
    a[key] && b[key] && a[key] !== b[key]
      ? `The ${key} of ${a.stamp} is ${a[key]}, and of ${b.stamp} ${b[key]}. Only that of the stamp you keep stays.`
      : [],
  );
  const keeping = (kept: RegisteredWelder, gone: RegisteredWelder): Answer<StampMerge> => ({
    value: { from: gone.stamp, into: kept.stamp },
    label: `Keep ${kept.stamp}, and change ${countOf(gone.weldCount, 'weld')}`,
  });
  return ask({
    title: 'Which spelling is right?',
    message:
      'It replaces the other on every weld, entry and repair, and in later weld logs. What an issued report printed gets an amendment.',
    body: <Notice kind="warning" message={rivals.join('\n')} />,
    answers: [keeping(more, fewer), keeping(fewer, more)],
  });
}

export function MergeScreen(): ReactElement {
  const store = useStore();
  const { projectId, register, welder } = useWelderOfRoute();

  const mergeWith = useAction(async (own: RegisteredWelder, other: RegisteredWelder) => {
    const merge = await askWhichToKeep(own, other);
    if (!merge) return;
    const previews = await store.read((db) => previewStampMerge(db, projectId, merge));
    if (!(await confirmStatusChanges(previews))) return;
    const undo = await mergeStamps(store, projectId, merge);
    keepResumedUndo(store, projectId, {
      message: `${merge.from} is now ${merge.into}.`,
      what: 'merge',
      undo,
    });
    router.dismissTo(`/projects/${projectId}/welders`);
  });

  if (!register || !welder) return <AbsentScreen noun="welder" />;
  const isAlike = ({ stamp }: RegisteredWelder): boolean =>
    likenessKey(stamp) === likenessKey(welder.stamp);
  const others = register.welders.filter((other) => other !== welder);
  return (
    <Screen title={`Merge ${welder.stamp}`}>
      <View style={[layout.fill, layout.column]}>
        <LongList
          data={[...others.filter(isAlike), ...others.filter((other) => !isAlike(other))]}
          keyExtractor={({ stamp }) => stamp}
          ListHeaderComponent={
            <Text
              style={layout.padded}
            >{`Which stamp is the same welder as ${welderName(welder)}?`}</Text>
          }
          renderItem={({ item: other }) => (
            <ListRow
              aria-label={`Merge with ${welderName(other)}`}
              title={welderName(other)}
              detail={joinParts(other.company, countOf(other.weldCount, 'weld'))}
              trailing={isAlike(other) ? <Tag label="Looks alike" /> : undefined}
              onPress={() => mergeWith(welder, other)}
            />
          )}
        />
      </View>
    </Screen>
  );
}

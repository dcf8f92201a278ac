import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { AbsentScreen } from '@/app-kit/navigation/absent-screen';
import { useRead } from '@/app-kit/queries/use-read';
import { useToday } from '@/app-kit/queries/use-today';
import { listWelderCards } from '@/data/queries/welders/welder-cards';
import { countOf } from '@/domain/records/wording';
import { qualificationName } from '@/domain/welders/welder-profile';
import { welderWarnings } from '@/domain/welders/welder-warnings';
import { expiryText } from '@/domain/welders/welder-words';
import { Button } from '@/ui/button';
import { layout, Row, Section, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

import { LastWelds } from './last-welds';
import { WelderCard } from './welder-card';
import { openWelder, useWelderOfRoute } from './welder-routes';
import { openWeldList } from '../weld-list/weld-list-screen';

export function WelderScreen(): ReactElement {
  const { projectId, register, welder } = useWelderOfRoute();
  const today = useToday();
  const cards = useRead(listWelderCards, welder?.profileId ?? null);
  if (!register || !welder) return <AbsentScreen noun="welder" record={welder} />;
  const { stamp, qualifications, weldCount } = welder;
  const reckoning = { today, intervalMonths: register.intervalMonths };

  return (
    <Screen title={`Welder ${stamp}`}>
      <ScrollBody
        actions={
          <Row style={layout.even}>
            {weldCount > 0 && (
              <Button
                label={`Show ${countOf(weldCount, 'weld')}`}
                onPress={() => openWeldList(projectId, `Welder ${stamp}`, { welder: stamp })}
                style={layout.fill}
              />
            )}
            <Button
              kind="main"
              icon={Pencil}
              label="Edit welder"
              onPress={() => openWelder(projectId, stamp, 'edit')}
              style={layout.fill}
            />
          </Row>
        }
      >
        <Notice kind="warning" message={welderWarnings(welder, reckoning).join('\n')} />
        <TitleBlock
          facts={[
            ['Name', welder.name],
            ['Company', welder.company],
            ['Also written', welder.spellings.join(', ')],
          ]}
        />
        <Section title="Qualifications">
          {qualifications.length === 0 && (
            <Text tone="textMuted">None entered. Edit the welder to copy them from the card.</Text>
          )}
          {qualifications.map((each) => (
            <Stack key={each.id} gap="xs">
              <Text variant="strong">{qualificationName(each)}</Text>
              <Text variant="small" tone="textMuted">
                {expiryText(each, today)}
              </Text>
            </Stack>
          ))}
          {cards?.map((file) => (
            <WelderCard key={file.id} file={file} />
          ))}
        </Section>
        <LastWelds lastWelds={welder.lastWelds} {...reckoning} />
        {register.welders.length > 1 && (
          <Button
            icon={Merge}
            label="Merge with another stamp"
            onPress={() => openWelder(projectId, stamp, 'merge')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

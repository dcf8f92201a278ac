import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';

import { DISCLAIMER } from '@/domain/statuses/fixed-statuses';
import { Button } from '@/ui/button';
import { Section, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { Text } from '@/ui/text';
import { TitleBlock } from '@/ui/title-block';

import FONT_LICENCES from './font-licences.json';

const PRIVACY = [
  'Your projects, drawings, photos and signatures stay on this device. They leave it only in a file that you share or save yourself.',
  'There is no account, advertising or analytics, and the app sends its makers nothing. Location tags are removed from photos before they are stored.',
  'On a phone the app talks only to its app store, about your subscription. It keeps the plan and the date of the last check, and never sees payment details.',
  'Deleting a project deletes its files. Removing the app, or clearing this site’s data in a browser, deletes everything. There is no copy in any cloud.',
];

function Licence({ font, text }: (typeof FONT_LICENCES)[number]): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <Stack gap="s">
      <Button label={font} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && <Text variant="small">{text}</Text>}
    </Stack>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen title="Privacy and about">
      <ScrollBody>
        <Section title="Privacy policy">
          {PRIVACY.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
        <Section title="About">
          <TitleBlock
            facts={[
              ['App', Constants.expoConfig?.name],
              ['Version', Constants.expoConfig?.version],
            ]}
          />
          <Text>{DISCLAIMER}</Text>
        </Section>
        <Section title="Font licences">
          {FONT_LICENCES.map((licence) => (
            <Licence key={licence.font} {...licence} />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}

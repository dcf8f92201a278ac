import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';
import Tags from 'lucide-react-native/icons/tags';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '@/app-kit/queries/use-read';
import { isPro } from '@/data/queries/subscription/free-limits';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { ScrollBody } from '@/ui/scroll-body';
import { color, size, space } from '@/ui/tokens';

import { SubscriptionSection } from './subscription-section';
import { useBackUp } from '../backup/use-back-up';
import { useEntitlements } from '../paywall/use-entitlements';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.rows}>{children}</View>
    </Section>
  );
}

interface PageProps {
  title: string;
  detail: string;
  icon: LucideIcon;
  href: string;
}

function Page({ icon: Icon, href, ...row }: PageProps): ReactElement {
  return (
    <ListRow
      {...row}
      leading={<Icon color={color.action} size={size.icon} />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { simulator } = useEntitlements();
  const backUpEverything = useBackUp(null);
  const isSubscribed = useRead(isPro);
  return (
    <Screen title="Settings">
      {isSubscribed !== undefined && (
        <ScrollBody>
          <Group title="Records and reports">
            <Page
              title="Status labels"
              detail="Names, colours and marks of pins"
              icon={MapPin}
              href="/settings/statuses"
            />
            <Page
              title="Dispositions"
              detail="Your choices, and what each sets"
              icon={ListChecks}
              href="/settings/dispositions"
            />
            <Page
              title="Pick-lists"
              detail="The words offered as chips"
              icon={Tags}
              href="/settings/pick-lists"
            />
            <Page
              title="Inspector profiles"
              detail="Certificates and signatures"
              icon={UserRound}
              href="/inspectors"
            />
            {isSubscribed && (
              <Page
                title="Branding"
                detail="Logo, company name and footer"
                icon={Stamp}
                href="/settings/branding"
              />
            )}
          </Group>
          <Group title="Your data">
            <ListRow
              title="Back up everything"
              detail="All projects, profiles and settings in one file"
              leading={<HardDriveDownload color={color.action} size={size.icon} />}
              onPress={backUpEverything}
            />
            <Page
              title="Storage"
              detail="Free space and the size of each project"
              icon={HardDrive}
              href="/settings/storage"
            />
          </Group>
          <SubscriptionSection />
          <Group title="This app">
            {simulator && (
              <Page
                title="Simulated store"
                detail="Choose how it answers"
                icon={FlaskConical}
                href="/settings/store"
              />
            )}
            <Page
              title="Privacy and about"
              detail="Your data, version and licences"
              icon={ShieldCheck}
              href="/settings/about"
            />
          </Group>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.l, marginTop: -space.m } });

import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { throttled, type Watch } from '@/lib/watch-job';

import { Button } from './button';
import { Cover } from './cover';
import { layout, Stack } from './layout';
import { Progress } from './progress';
import { color, size } from './tokens';

interface Running {
  label: string;
  fraction?: number;
  cancel?: () => void;
}

let present: ((running: Running | null) => void) | undefined;

/** Those under way, including one that has hidden its cover. */
const jobs = new Set<Promise<unknown>>();

function tracked<Result>(job: Promise<Result>): Promise<Result> {
  const ending = job.finally(() => void jobs.delete(ending));
  jobs.add(ending);
  return ending;
}

/** Work in the background awaits this before it changes a record. */
export async function untilNoLongJob(): Promise<void> {
  while (jobs.size > 0) await Promise.allSettled([...jobs]);
}

/** For a job that stops to show a screen of its own. */
interface JobCover {
  hide(): void;
  show(label: string): void;
}

/** Runs a job behind a progress cover, so that no record changes meanwhile. Null if cancelled. */
export async function runLongJob<Result>(
  label: string,
  work: (watch: Watch, cover: JobCover) => Promise<Result>,
): Promise<Result | null> {
  const job = new AbortController();
  const cancel = (): void => job.abort();
  let shownPercent = -1;
  let shownLabel: string | null = null;
  function show(next: string | null): void {
    [shownLabel, shownPercent] = [next, -1];
    present?.(next === null ? null : { label: next, cancel });
  }
  function onProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (shownLabel && percent > shownPercent) present?.({ label: shownLabel, fraction, cancel });
    shownPercent = percent;
  }
  show(label);
  try {
    const watch = { signal: job.signal, onProgress: throttled(onProgress) };
    return await tracked(work(watch, { show, hide: () => show(null) }));
  } catch (error) {
    if (job.signal.aborted) return null;
    throw error;
  } finally {
    show(null);
  }
}

/** Shows a spinner over the app, for work that has no progress and cannot be cancelled. */
export function waitFor(label: string, work: () => Promise<void>): Promise<void> {
  present?.({ label });
  return tracked(work()).finally(() => present?.(null));
}

/** Mounted once, in the root layout. */
export function LongJobHost(): ReactElement | null {
  const [running, setRunning] = useState<Running | null>(null);
  useEffect(() => {
    present = setRunning;
  }, []);
  return running && <Overlay {...running} />;
}

function Overlay({ label, fraction, cancel }: Running): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (process.env.EXPO_OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return (
    <Cover label={label} onEscape={() => cancel?.()}>
      <View style={[layout.fill, layout.padded, styles.scrim]}>
        <Stack style={[layout.padded, styles.panel]}>
          <Progress label={label} fraction={fraction} />
          {cancel && <Button label="Cancel" onPress={cancel} />}
        </Stack>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.scrim },
  panel: { width: '100%', maxWidth: 440, borderRadius: size.radius, backgroundColor: color.paper },
});

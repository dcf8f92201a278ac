import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAction } from '@/app-kit/actions/use-action';
import { useStagedFiles } from '@/app-kit/files/use-staged-files';
import { useStore } from '@/app-kit/queries/store-context';
import type { PhotoInput } from '@/domain/entries/entry-input';
import { stagePhoto } from '@/jobs/pictures/stage-photo';
import type { Instant } from '@/lib/dates';
import { describeFailure, Refusal } from '@/lib/failures';
import type { PickedFile } from '@/platform/files/types';
import { pictures } from '@/platform/pictures';
import type { PictureSource } from '@/platform/pictures/types';

import { pickPictures } from '../pictures/pick-pictures';

export interface WithPhotos {
  photos: PhotoInput[];
}

interface Job {
  file: PickedFile;
  /** For a photo taken just now, whose file may give no time. */
  shotAt: Instant | null;
}

export interface PhotoIntake {
  /** How many photos are still being processed. */
  waiting: number;
  /** True while a photo has yet to reach the form, and would be lost by leaving. */
  hasPendingWork: boolean;
  /** A message for each photo that could not be added. */
  failures: string[];
  /** Present while a photo that failed through no fault of its own is kept for another try. */
  retry: (() => void) | null;
  dismissFailures(): void;
  add(source: PictureSource): void;
  /** For `beforeSave`: waits for the photos, and stops the save if one of them is missing. */
  waitForAll(): Promise<void>;
}

interface Failure {
  message: string;
  /** Kept for a retry, since a camera photo exists nowhere else and a full disk must not lose it. */
  kept: Job | null;
}

/** Takes pictures into a form's `photos`, one at a time, in the order they were picked. */
export function usePhotoIntake<Values extends WithPhotos>(
  owner: UseFormReturn<Values>,
): PhotoIntake {
  const form = owner as unknown as UseFormReturn<WithPhotos>;
  const store = useStore();
  const hold = useStagedFiles();
  const [waiting, setWaiting] = useState(0);
  const [failures, setFailures] = useState<Failure[]>([]);
  const [queue] = useState(() => new Mutex());
  const latest = useRef({ failures: [] as Failure[], isOpen: true });

  useEffect(() => {
    const state = latest.current;
    state.isOpen = true;
    return () => {
      state.isOpen = false;
      for (const { kept } of state.failures) void kept?.file.release();
    };
  }, []);

  function showFailures(next: Failure[]): void {
    latest.current.failures = next;
    setFailures(next);
  }

  async function addToForm(job: Job): Promise<void> {
    const files = await stagePhoto(store, pictures, job.file);
    hold(files.path, files.smallPath);
    const photo = { ...files, takenAt: files.takenAt ?? job.shotAt, caption: '', markup: [] };
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true });
  }

  async function process(job: Job): Promise<void> {
    let kept: Job | null = null;
    try {
      if (latest.current.isOpen) await addToForm(job);
    } catch (error) {
      const isBadFile = error instanceof Refusal;
      if (!isBadFile && latest.current.isOpen) kept = job;
      const message = isBadFile
        ? error.message
        : `“${job.file.name}” was not added. ${describeFailure(error)}`;
      showFailures([...latest.current.failures, { message, kept }]);
    }
    setWaiting((count) => count - 1);
    if (!kept) void job.file.release();
  }

  function enqueue(jobs: Job[]): void {
    setWaiting((count) => count + jobs.length);
    for (const job of jobs) void queue.runExclusive(() => process(job));
  }

  function takeKept(): Job[] {
    const jobs = latest.current.failures.flatMap(({ kept }) => kept ?? []);
    showFailures([]);
    return jobs;
  }

  const add = useAction(async (source: PictureSource) => {
    const files = await pickPictures(source, { multiple: true });
    const shotAt = source === 'camera' ? store.now() : null;
    enqueue(files.map((file) => ({ file, shotAt })));
  });

  async function waitForAll(): Promise<void> {
    const seen = latest.current.failures;
    if (seen.some(({ kept }) => kept)) enqueue(takeKept());
    // This also waits for a photo that is added meanwhile.
    await queue.waitForUnlock();
    const missed = latest.current.failures.find((failure) => !seen.includes(failure));
    if (missed) throw new Refusal(`Not saved yet. ${missed.message}`);
    if (!latest.current.isOpen) throw new Refusal('The form was closed.');
  }

  const hasKept = failures.some(({ kept }) => kept);
  return {
    waiting,
    hasPendingWork: waiting > 0 || hasKept,
    failures: failures.map(({ message }) => message),
    retry: hasKept ? () => enqueue(takeKept()) : null,
    dismissFailures: () => takeKept().forEach(({ file }) => void file.release()),
    add,
    waitForAll,
  };
}

import type { LeftOut } from '@/domain/backup/backup';
import type { Question } from '@/ui/ask';

type Words = Pick<Question<never>, 'title' | 'message'>;

export interface SendingWords {
  making: string;
  where: Words;
  inFolder: string;
  /** Asked after a share sheet, where anything depends on the file's having left. */
  hasLeft?: Question<true>;
}

export const SENDING_WORDS: Record<LeftOut | 'nothing', SendingWords> = {
  nothing: {
    making: 'Making the backup',
    where: {
      title: 'Where should the backup go?',
      message: 'A backup that stays on this device is lost with it.',
    },
    inFolder: 'Backup saved to the folder.',
    hasLeft: {
      title: 'Was the backup saved?',
      message:
        'The app cannot see where it went. Check that it has arrived before you answer, since the app then removes its own copy of the file.',
      answers: [{ value: true, label: 'Yes, it was saved', kind: 'main' }],
      cancelLabel: 'Not saved',
    },
  },
  'exchanged files': {
    making: 'Gathering the changes',
    where: {
      title: 'Where should the changes go?',
      message: 'Any way of getting a file to the other device will do.',
    },
    inFolder: 'Changes saved to the folder.',
    hasLeft: {
      title: 'Were the changes sent?',
      message: 'If so, the next file leaves out the photos and drawings that this one holds.',
      answers: [{ value: true, label: 'Yes, they were sent', kind: 'main' }],
      cancelLabel: 'Not sent',
    },
  },
  photos: {
    making: 'Making the backup',
    where: { title: 'Where should the backup without photos go?' },
    inFolder: 'Saved to the folder.',
  },
};

export const CHANGES_SENT = 'On the other device, choose Merge a file under Project options.';

export const NO_FULL_BACKUP: Words = {
  title: 'This is no full backup',
  message:
    'It holds every record and drawing, but no photos, issued PDFs or attachments. Only Back up project keeps those, and only that ends the backup reminder.',
};

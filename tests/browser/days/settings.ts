import { hasSamples } from '../../support/files/samples';

const SCREENS = {
  small: { viewport: { width: 360, height: 640 } },
  large: { viewport: { width: 430, height: 932 } },
  sideways: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 1180, height: 820 } },
  desktop: { viewport: { width: 1600, height: 900 }, isMobile: false },
};

const device = process.env.DAY_SCREEN ?? 'small';

/** `DAY_SAMPLES=1` works the steel day on real drawings and photos. */
export const usesSamples = Boolean(process.env.DAY_SAMPLES);

if (!(device in SCREENS))
  throw new Error(`DAY_SCREEN is one of ${Object.keys(SCREENS).join(', ')}.`);
if (usesSamples && !hasSamples) throw new Error('DAY_SAMPLES needs the sample files.');

/** `DAY_SCREEN` chooses the device. */
export const screen = {
  ...SCREENS[device as keyof typeof SCREENS],
  deviceScaleFactor: 1,
  timezoneId: 'America/Chicago',
};

export const isSideways = device === 'sideways';
export const isUprightPhone = screen.viewport.width < screen.viewport.height;

/** `DAY_FOLDER` gets a picture of each screen, the files that the day sent out, and its taps. */
export const keptIn = process.env.DAY_FOLDER;

import { TEXT_SCALE } from './text-scale';

/** Text in the bars that never scroll away stops growing here, or it would leave no room for the rest. */
export const LARGEST_BAR_TEXT = 1.3;

/** From here on, what stands side by side on a phone is stacked. */
export const IS_TEXT_LARGE = TEXT_SCALE > LARGEST_BAR_TEXT;

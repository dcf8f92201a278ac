import { z } from 'zod';

import { optionalText, requiredText } from '../forms/fields';

export const drawingInput = z.object({
  title: requiredText('Enter a title for the drawing.'),
  number: optionalText,
  revision: optionalText,
});

export type DrawingInput = z.input<typeof drawingInput>;

/** With the quarter turns that the user has given the preview. The files are turned at Save. */
export const drawingFormInput = drawingInput.extend({ turns: z.number().int().optional() });

export type DrawingFormInput = z.input<typeof drawingFormInput>;

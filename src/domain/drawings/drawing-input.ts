import { z } from 'zod';

import { optionalText, requiredText } from '../forms/fields';

export const drawingInput = z.object({
  title: requiredText('Enter a title for the drawing.'),
  number: optionalText,
  revision: optionalText,
});

export type DrawingInput = z.input<typeof drawingInput>;

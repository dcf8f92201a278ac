export { Fragment as Stacked } from 'react';

export const PRESENTATION = 'card';

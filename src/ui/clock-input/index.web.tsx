import type { CSSProperties, ReactElement } from 'react';

import { atTextScale } from '../text-scale';
import { color, size, space, type } from '../tokens';
import type { ClockInputProps } from './types';

/** The browser's own date or time field. */
export function ClockInput({ label, mode, value, onChange }: ClockInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}

const STYLE: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: size.target,
  padding: `0 ${space.m}px`,
  border: `${size.line}px solid ${color.border}`,
  borderRadius: size.radius,
  background: color.paper,
  color: color.ink,
  font: `${atTextScale(type.body).fontSize}px ${type.body.fontFamily}`,
};

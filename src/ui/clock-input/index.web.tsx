import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { HALF_TYPED } from '@/lib/dates';

import { atTextScale } from '../text-scale';
import { color, size, space, type } from '../tokens';
import type { ClockInputProps } from './types';

/** The browser's own date or time field. */
export function ClockInput({ label, mode, value, onChange }: ClockInputProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  // A half-typed field reads as empty: it fires no change event, and React sees nothing to clear.
  function report({ currentTarget: field }: { currentTarget: HTMLInputElement }): void {
    const typed = field.validity.badInput ? HALF_TYPED : field.value;
    if (typed !== value) onChange(typed);
  }
  useEffect(() => {
    if (value === '' && input.current?.validity.badInput) input.current.value = '';
  }, [value]);
  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      value={value === HALF_TYPED ? '' : value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={report}
      onKeyUp={report}
      onBlur={report}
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
  color: color.text,
  font: `${atTextScale(type.body).fontSize}px ${type.body.fontFamily}`,
};

'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useState } from 'react';

import { serve } from './engine/serve';
import type { Bridge } from './protocol';

/** Runs in a web view on phones, and in the page itself in a browser. It shows nothing. */
export default function PdfEngine(props: Bridge & { dom?: DOMProps }): null {
  // Expo makes new functions each time it sends the props, and the first ones go on working.
  const [bridge] = useState(props);
  useEffect(() => serve(bridge), [bridge]);
  return null;
}

// Import this first: a library picks its code path by the globals that it finds as it loads.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

import {
  MISSING_GLOBALS,
  MISSING_MEMBERS,
} from '../../../scripts/phone-checks/missing-built-ins.cjs';

function hide(owner: object | undefined, name: string) {
  if (owner) Object.defineProperty(owner, name, { value: undefined, writable: true });
}

for (const name of MISSING_GLOBALS) if (name in globalThis) hide(globalThis, name);
for (const [type, names] of Object.entries<string[]>(MISSING_MEMBERS)) {
  const owner = globalThis[type];
  for (const name of names) {
    for (const holder of [owner, owner?.prototype]) if (holder?.[name]) hide(holder, name);
  }
}

// React Native's own, which has no `reason` and no `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });

import type { PinColumns } from '../pins/pin-arrangement';
import type { Weld } from '../records';

/** As much of a weld as the map shows. */
export type MapWeld = Pick<Weld, 'id' | 'code' | 'statusId' | 'stages' | keyof PinColumns>;

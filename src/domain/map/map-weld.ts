import type { PinColumns } from '../pins/pin-arrangement';
import type { Weld } from '../records';

/** The fields of a weld that the map shows. */
export type MapWeld = Pick<Weld, 'id' | 'code' | 'statusId' | 'stages' | keyof PinColumns>;

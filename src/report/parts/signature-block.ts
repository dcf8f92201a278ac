import type { Signature } from '@/domain/inspectors/signature';
import { joinParts } from '@/domain/records/wording';
import { dayOf, formatDate, type CalendarDate } from '@/lib/dates';
import type { Size } from '@/lib/plane';

import type { Composition } from '../composition';
import { COLOR, INSET, RULE } from '../house-style';
import { sizeToFit } from '../layout/paper';
import type { Cell, Row } from '../layout/rows';
import { gap, heightOf, paragraph, type Strip } from '../layout/strips';
import { pathOperators } from '../pdf/pdfkit';
import type { Picture } from '../pdf/pictures';

const PEN_WIDTH = 1.1;

/** A full seal is an inch and a half across, as a rubber one is. */
const SIZES = {
  compact: { ink: 30, seal: { width: 96, height: 60 }, padding: 5 },
  full: { ink: 46, seal: { width: 126, height: 108 }, padding: 7 },
} satisfies Record<string, { ink: number; seal: Size; padding: number }>;

type BlockSize = keyof typeof SIZES;

export interface Signer {
  role: string;
  name: string | null;
  detail?: string | null;
  /** What they sign for, where several inspectors share a report. */
  share?: string;
  /** Without one, the lines are left blank for signing on paper. */
  signature?: Signature | null;
  /** Printed only beside a signature. */
  seal?: Picture | null;
  /** The day on which the paper is made, by default. */
  signedOn?: CalendarDate;
}

/** The project's inspector, with the signature and seal that the builder showed. */
export function ownSigner({ snapshot: { inspector }, signature, seal }: Composition): Signer {
  const detail = joinParts(inspector.certNumber, inspector.company);
  return { role: 'Inspector', name: inspector.name, detail, signature, seal };
}

const sealSizeOf = ({ signature, seal }: Signer, size: BlockSize): Size =>
  signature && seal ? sizeToFit(seal, SIZES[size].seal) : { width: 0, height: 0 };

/** Who signs, then the signature, the date, all within `across`, and then the seal. */
function signerRow(
  { snapshot, type }: Composition,
  signer: Signer,
  size: BlockSize,
  across: number,
): Row {
  const { signature, signedOn = dayOf(snapshot.generatedAt) } = signer;
  const { ink: height, padding } = SIZES[size];
  const seal = signature ? signer.seal : null;
  const sealSize = sealSizeOf(signer, size);
  const [nameRoom, inkRoom, dateRoom] = [across * 0.38, across * 0.38, across * 0.24];
  const line = (label: string, room: number, drawAbove: Strip['draw']): Strip[] => [
    {
      height: height + 4,
      draw(canvas, x, top) {
        drawAbove(canvas, x, top);
        canvas.line(x, top + height + 2, x + room, top + height + 2, RULE.plain);
      },
    },
    ...paragraph(label, type.label, room),
  ];
  const ink = line('Signature', inkRoom - 3 * INSET, (canvas, x, top) => {
    if (!signature) return;
    const fitted = sizeToFit(signature, { width: inkRoom - 4 * INSET, height });
    const scale = fitted.width / signature.width;
    const pen = { color: COLOR.text, width: PEN_WIDTH / scale };
    canvas.strokes(pathOperators(signature.path), x, top + height - fitted.height, scale, pen);
  });
  const date = line('Date', dateRoom - INSET, (canvas, x, top) => {
    if (signature) canvas.text(formatDate(signedOn), x, top + height - 3, type.lead);
  });
  const who = [
    gap(2),
    ...paragraph(signer.role, type.label, nameRoom - 3 * INSET),
    ...paragraph(signer.name, type.subheading, nameRoom - 3 * INSET),
    ...paragraph(signer.detail, type.soft, nameRoom - 3 * INSET),
    ...paragraph(signer.share, type.body, nameRoom - 3 * INSET),
  ];
  const centring = gap(Math.max(0, sealSize.height - Math.max(heightOf(ink), heightOf(who))) / 2);
  const cells: Cell[] = [
    { x: INSET, strips: [centring, ...who] },
    { x: nameRoom, strips: [centring, ...ink] },
    { x: nameRoom + inkRoom, strips: [centring, ...date] },
  ];
  if (seal) {
    const draw: Strip['draw'] = (canvas, x, y) =>
      canvas.picture(seal.object, { x, y, ...sealSize });
    cells.push({ x: across + 2 * INSET, strips: [{ height: sealSize.height, draw }] });
  }
  return { cells, padding, ruleBelow: RULE.hair };
}

/** One ruled row for each signer, with no heading. Pass them to `flow.add` together. */
export function signatureBlock(
  composition: Composition,
  signers: readonly Signer[] = [ownSigner(composition)],
  size: BlockSize = 'compact',
): Row[] {
  const sealWidth = Math.max(...signers.map((signer) => sealSizeOf(signer, size).width));
  const across = composition.width - (sealWidth > 0 ? sealWidth + 3 * INSET : 0);
  return signers.map((signer, index) => ({
    ...signerRow(composition, signer, size, across),
    ruleAbove: index === 0 ? RULE.heavy : undefined,
  }));
}

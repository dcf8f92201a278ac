import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

interface Props {
  icon: LucideIcon;
  color: string;
  size: number;
}

/** An icon that is not drawn again with its control: each is several SVG components. */
export const Glyph = memo(function Glyph({ icon: Icon, ...look }: Props): ReactElement {
  return <Icon {...look} />;
});

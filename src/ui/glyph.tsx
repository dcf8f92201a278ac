import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

interface Props {
  icon: LucideIcon;
  color: string;
  size: number;
}

/** An icon, memoised because each is several SVG components. */
export function Glyph({ icon: Icon, color, size }: Props): ReactElement {
  return <Icon color={color} size={size} />;
}

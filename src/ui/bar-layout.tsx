import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { ToastArea } from './toast';
import { color, size } from './tokens';
import { useIsShort } from './use-is-short';

const IsBeside = createContext(false);

/** Whether the enclosing bar is laid out beside its content, not below it. */
export const useIsBarBeside = (): boolean => use(IsBeside);

interface Props {
  bar: ReactNode;
  /** The height at the content's foot that floating buttons take. */
  floating?: number;
  children: ReactNode;
}

/** Puts the bar below the content or, in a short window, beside it to leave the full height. */
export function BarLayout({ bar, floating, children }: Props): ReactElement {
  const isBeside = useIsShort() && Boolean(bar);
  return (
    <View style={[layout.fill, isBeside && styles.row]}>
      <View style={[layout.fill, isBeside && styles.content]}>
        {children}
        <ToastArea floating={floating} />
      </View>
      <IsBeside value={isBeside}>{bar}</IsBeside>
    </View>
  );
}

export const barStyles = StyleSheet.create({
  below: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.paper },
  beside: { width: size.sideBar, backgroundColor: color.paper },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  content: { alignSelf: 'stretch', borderRightWidth: 1, borderColor: color.rule },
});

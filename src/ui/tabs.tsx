import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarText } from './large-text';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color } from './tokens';

interface Props<Tab extends string> {
  tabs: Record<Tab, string>;
  current: Tab;
  onChange: (tab: Tab) => void;
}

export function Tabs<Tab extends string>({ tabs, current, onChange }: Props<Tab>): ReactElement {
  return (
    <View style={styles.bar}>
      <BarText>
        <View role="tablist" style={[layout.column, styles.tabs]}>
          {(Object.keys(tabs) as Tab[]).map((tab) => (
            <Tappable
              key={tab}
              role="tab"
              aria-label={tabs[tab]}
              aria-selected={tab === current}
              onPress={() => onChange(tab)}
              style={[styles.tab, tab === current && styles.current]}
            >
              <Text
                variant={tab === current ? 'strong' : 'body'}
                tone={tab === current ? 'action' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {tabs[tab]}
              </Text>
            </Tappable>
          ))}
        </View>
      </BarText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: color.rule },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
  current: { borderColor: color.action },
});

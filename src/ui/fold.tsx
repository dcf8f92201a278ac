import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, size, space } from './tokens';

interface Props {
  title: string;
  /** What is inside, shown while it is folded. */
  summary: string;
  startsOpen?: boolean;
  /** Opens it and holds it open, as for an error inside. */
  mustOpen?: boolean;
  children: ReactNode;
}

/** Keeps rarely used fields out of the way. */
export function Fold({
  title,
  summary,
  startsOpen = false,
  mustOpen,
  children,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustOpen && !isOpen) setOpen(true);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Stack>
      <Tappable
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.heading}
      >
        <View style={layout.fill}>
          <Text variant="title">{title}</Text>
          {!isOpen && (
            <Text variant="small" tone="textMuted">
              {summary}
            </Text>
          )}
        </View>
        <Chevron color={color.action} size={size.icon} />
      </Tappable>
      {isOpen && children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: color.text,
  },
});

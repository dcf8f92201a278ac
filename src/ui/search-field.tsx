import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { inputStyles } from './field';
import { Glyph } from './glyph';
import { IconButton } from './icon-button';
import { color, size, space } from './tokens';

interface Props {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  style?: ViewStyle;
}

export function SearchField({ placeholder, value, onChange, style }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Search"
        placeholder={placeholder}
        placeholderTextColor={color.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          inputStyles.box,
          inputStyles.text,
          styles.input,
          value !== '' && styles.clearable,
          style,
        ]}
      />
      <View style={styles.lens}>
        <Glyph icon={Search} color={color.textMuted} size={size.icon} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear"
          icon={X}
          onPress={() => onChange('')}
          style={[styles.clear, style]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: size.icon + 2 * space.m },
  clearable: { paddingRight: size.target },
  lens: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

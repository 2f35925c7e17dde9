import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '@/config/limits';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/theme';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';

import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. Must keep its identity between renders. */
  onQueryChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, onQueryChange, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [text, setText] = useState('');
  const publishQuery = useMemo(() => debounce(onQueryChange, SEARCH_DEBOUNCE_MS), [onQueryChange]);
  useEffect(() => () => publishQuery.cancel(), [publishQuery]);

  function changeText(nextText: string) {
    setText(nextText);
    publishQuery(nextText.trim());
  }

  function clearText() {
    changeText('');
    publishQuery.flush();
  }

  return (
    <View style={styles.field}>
      <Search size={20} color={palette.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        selectionColor={palette.outline}
        selectionHandleColor={palette.primary}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel={t('common.clearSearch')}
          color={palette.secondaryText}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    fontSize: 15,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

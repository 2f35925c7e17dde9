import { StyleSheet, useColorScheme } from 'react-native';

// Unlike the app's palette on purpose, so that nobody mistakes these surfaces for the app.
const LIGHT_COLORS = { surface: '#EEF0F8', fill: '#DDE1F0', text: '#1A1B21', accent: '#3A4FA0' };
const DARK_COLORS = { surface: '#282A32', fill: '#3A3D49', text: '#E4E2EA', accent: '#B6C4FF' };

function createStyles({ surface, fill, text, accent }: typeof LIGHT_COLORS) {
  return StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 16,
      paddingVertical: 48,
      backgroundColor: '#000000A0',
    },
    dialog: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '100%',
      gap: 12,
      padding: 20,
      borderRadius: 8,
      backgroundColor: surface,
    },
    content: { gap: 8 },
    caption: { fontSize: 12, fontWeight: '700', textTransform: 'uppercase', color: accent },
    heading: { marginTop: 12 },
    title: { fontSize: 20, color: text },
    body: { flexShrink: 1, fontSize: 15, color: text },
    code: { padding: 8, fontFamily: 'monospace', fontSize: 12, color: text, backgroundColor: fill },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 4 },
    filledButton: { maxWidth: '100%', backgroundColor: fill },
    buttonLabel: { fontSize: 14, fontWeight: '600', color: accent },
    row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12 },
    checkbox: { width: 20, height: 20, borderWidth: 2, borderRadius: 2, borderColor: accent },
    checkedBox: { backgroundColor: accent },
    checkMark: { textAlign: 'center', fontSize: 13, lineHeight: 16, color: surface },
    pressed: { opacity: 0.6 },
  });
}

const LIGHT_STYLES = createStyles(LIGHT_COLORS);
const DARK_STYLES = createStyles(DARK_COLORS);

export function useSystemStyles() {
  return useColorScheme() === 'dark' ? DARK_STYLES : LIGHT_STYLES;
}

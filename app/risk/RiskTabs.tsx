import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { RISK_APPEARANCE, type RiskRating } from '@/components/risk/riskAppearance';
import { RADIUS, SPACING } from '@/config/theme';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';
import type { AppCatalog } from '@/types/app';
import { RISK_LEVELS, type RiskLevel } from '@/types/permission';

// The four tabs stay in one row, so that the header leaves room for the list at large font scales.
const MAX_FONT_SCALE = 1.3;

interface RiskTabsProps {
  /** Null until the apps are loaded. */
  appsByLevel: AppCatalog['appsByRiskLevel'] | null;
  selectedRating: RiskRating;
  onSelect(level: RiskLevel): void;
}

export function RiskTabs({ appsByLevel, selectedRating, onSelect }: RiskTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = usePalette();
  return (
    <View role="tablist" style={styles.tabList}>
      {RISK_LEVELS.map((level) => {
        const { tone } = RISK_APPEARANCE[level];
        const { foreground, background } = tones[tone];
        const isSelected = level === selectedRating;
        return (
          <TouchableRipple
            key={level}
            borderless
            role="tab"
            aria-selected={isSelected}
            testID={`risk-tab-${level}`}
            onPress={() => onSelect(level)}
            style={[
              styles.tab,
              isSelected && { borderColor: foreground, backgroundColor: background },
            ]}
          >
            <View>
              <AppText
                variant="title"
                color={tone}
                isCentered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {appsByLevel ? appsByLevel[level].length : '–'}
              </AppText>
              <AppText
                variant="badge"
                color={isSelected ? tone : 'default'}
                isCentered
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`risk.tab.${level}`)}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tabList: { flexDirection: 'row', gap: SPACING.sm },
  tab: {
    flex: 1,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.muted,
    backgroundColor: palette.muted,
  },
}));

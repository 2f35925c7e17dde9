import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Screen, ScrollContent } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/config/theme';
import { createStyleHook } from '@/providers/useAppTheme';

import {
  BACKUP_PROCEDURE,
  NEW_DEVICE_PROCEDURE,
  RESTORE_PROCEDURE,
  UNINSTALL_PROCEDURE,
  type GuideProcedure,
} from './guideContent';

export function HowToUseScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('howToUse.title')} />
      <ScrollContent>
        <Card style={styles.card}>
          <Procedure procedure={BACKUP_PROCEDURE} />
          <Button
            variant="secondary"
            label={t('howToUse.openUserApps')}
            onPress={() => navigation.navigate('AppList', { appType: 'USER' })}
          />
        </Card>
        <Card style={styles.card}>
          <Procedure procedure={RESTORE_PROCEDURE} />
          <Procedure procedure={NEW_DEVICE_PROCEDURE} isSubsection />
          <Button
            variant="secondary"
            label={t('howToUse.openBackups')}
            onPress={() => navigation.navigate('Backups')}
          />
        </Card>
        <Card style={styles.card}>
          <Procedure procedure={UNINSTALL_PROCEDURE} />
          <Button
            variant="secondary"
            label={t('howToUse.openUninstaller')}
            onPress={() => navigation.navigate('Uninstaller')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

interface ProcedureProps {
  procedure: GuideProcedure;
  isSubsection?: boolean;
}

function Procedure({ procedure: { id, steps, notes }, isSubsection = false }: ProcedureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.procedure, isSubsection && styles.subsection]}>
      <AppText
        variant="title"
        role="heading"
        style={[styles.heading, isSubsection && styles.subheading]}
      >
        {t(`howToUse.sections.${id}`)}
      </AppText>
      <View>
        {steps.map((step, index) => (
          <Step key={step.id} step={step} number={index + 1} isLast={index === steps.length - 1} />
        ))}
      </View>
      {notes.map((note) => (
        <Callout
          key={note.id}
          icon={note.icon}
          tone={note.tone}
          title={t(`howToUse.notes.${note.id}.title`)}
          message={t(`howToUse.notes.${note.id}.text`)}
        />
      ))}
    </View>
  );
}

interface StepProps {
  step: GuideProcedure['steps'][number];
  number: number;
  isLast: boolean;
}

function Step({ step, number, isLast }: StepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.step}>
      <View style={styles.marker}>
        <IconDisc icon={step.icon} size={40} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.stepText, !isLast && styles.stepSpacing]}>
        <AppText variant="rowTitle">
          {t('howToUse.stepTitle', { number, title: t(`howToUse.steps.${step.id}.title`) })}
        </AppText>
        <AppText color="secondary">{t(`howToUse.steps.${step.id}.text`)}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: SPACING.lg },
  procedure: { gap: SPACING.md },
  subsection: {
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  heading: { marginBottom: SPACING.xs },
  subheading: { fontSize: 17 },
  step: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: SPACING.xs,
    borderRadius: 1,
    backgroundColor: palette.outline,
  },
  stepText: { flex: 1, gap: 2 },
  stepSpacing: { paddingBottom: SPACING.lg },
}));

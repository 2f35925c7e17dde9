import { useSyncExternalStore } from 'react';
import { Text } from 'react-native';

import { getFormatters } from '@/utils/formatters';

import { DocumentList } from './DocumentList';
import { getPromptText } from './promptText';
import type { FakeDevice } from '../device/createFakeDevice';
import { getContentSizeBytes } from '../device/fileContent';
import type { SharedFile } from '../device/prompts';
import { SystemButton } from '../ui/SystemButton';
import { SystemDialog } from '../ui/SystemDialog';
import { useSystemStyles } from '../ui/systemStyles';

/** Draws the device's open prompt. Render it beside the app. */
export function SystemPrompts({ device }: { device: FakeDevice }) {
  const styles = useSystemStyles();
  const { prompts } = device;
  const prompt = useSyncExternalStore(prompts.subscribe, prompts.getCurrent);
  if (!prompt) return null;

  const { title, message, confirmLabel, dismissLabel } = getPromptText(prompt);
  return (
    <SystemDialog
      caption="Simulated Android system"
      title={title}
      onRequestClose={prompts.dismiss}
      actions={
        <>
          <SystemButton
            testID="fake-prompt-dismiss"
            label={dismissLabel}
            onPress={prompts.dismiss}
          />
          <SystemButton
            testID="fake-prompt-confirm"
            label={confirmLabel}
            onPress={prompts.confirm}
          />
        </>
      }
    >
      <Text style={styles.body}>{message}</Text>
      {prompt.kind === 'SHARE' && <SharedFileDetails file={prompt.file} />}
      {prompt.kind === 'DOCUMENT_PICKER' && <DocumentList device={device} />}
    </SystemDialog>
  );
}

function SharedFileDetails({ file: { content, mimeType } }: { file: SharedFile }) {
  const styles = useSystemStyles();
  const size = getFormatters('en').formatSize(getContentSizeBytes(content));
  return (
    <>
      <Text style={styles.body}>{`${size} · ${mimeType}`}</Text>
      {content.kind === 'TEXT' && (
        <Text testID="fake-share-content" style={styles.code}>
          {content.text}
        </Text>
      )}
    </>
  );
}

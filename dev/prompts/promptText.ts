import type { SystemPrompt } from '../device/prompts';

interface PromptText {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
}

function createText(title: string, message: string, confirmLabel: string, dismissLabel = 'Cancel') {
  return { title, message, confirmLabel, dismissLabel };
}

function createGrantText(title: string, action: string): PromptText {
  return createText(title, `Allow Sparekeep to ${action}?`, 'Allow', 'Don’t allow');
}

export function getPromptText(prompt: SystemPrompt): PromptText {
  switch (prompt.kind) {
    case 'UNINSTALL':
      return createText(prompt.label, 'Do you want to uninstall this app?', 'OK');
    case 'INSTALL':
      return prompt.isUpdate
        ? createText(prompt.label, 'Do you want to update this app?', 'Update')
        : createText(prompt.label, 'Do you want to install this app?', 'Install');
    case 'LAUNCH':
      return createText(prompt.label, 'On a phone, this app is now open.', 'Return', 'Close');
    case 'APP_DETAILS':
      return createText('App info', `Settings for ${prompt.label}.`, 'Return', 'Close');
    case 'SHARE':
      return createText('Share 1 file', prompt.file.name, 'Send');
    case 'DOCUMENT_PICKER':
      return createText('Downloads', 'Choose one or more files.', 'Select');
    case 'STORAGE_ACCESS':
      return createGrantText('All files access', 'manage all files');
    case 'VISIBILITY_ACCESS':
      return createGrantText('Installed apps', 'read the list of installed apps');
    case 'UNKNOWN_SOURCES':
      return createGrantText('Install unknown apps', 'install apps');
    case 'USAGE_ACCESS':
      return createGrantText('Usage access', 'see when other apps were used');
    case 'DEVICE_ADMINS':
      return createText('Device admin apps', 'Deactivate every device admin app?', 'Deactivate');
  }
}

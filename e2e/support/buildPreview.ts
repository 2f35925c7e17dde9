import { runExpoCommand } from '../../scripts/expoCommands';

/** Exports the dev entry to dev/dist. SKIP_PREVIEW_BUILD=1 reuses the last export. */
export default function buildPreview(): void {
  if (process.env.SKIP_PREVIEW_BUILD) return;
  runExpoCommand('cli', ['export', 'dev', '--platform', 'web']);
}

import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { DevEntryConfig } from '@/dev/savedDevice';

import type { AppDriver } from '../support/appDriver';

/** One screen, sheet, dialog or state. */
export interface CatalogEntry {
  /** The test title and the screenshot's file name. */
  name: string;
  config?: DevEntryConfig;
  /** Runs under Node before the launch. Its apps, files and stored state reach the browser. */
  prepareDevice?(device: FakeDevice): Promise<unknown>;
  /** Starts on Home, and resolves when the state is shown. */
  runSteps(app: AppDriver): Promise<unknown>;
  /** Adds a screenshot of the whole scrolling content. */
  isLong?: boolean;
}

import path from 'node:path';

import { PROJECT_ROOT } from '../../scripts/expoCommands';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

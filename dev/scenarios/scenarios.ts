import { generateApps } from './generateApps';
import { createRealApps } from './realApps';
import { createPreinstalledApps, createSampleApps } from './sampleDevice';

export const SCENARIOS = {
  sample: { title: 'Sample phone', createApps: createSampleApps },
  empty: { title: 'Empty phone', createApps: createPreinstalledApps },
  'real-apps': { title: 'Real apps', createApps: createRealApps },
  '600-apps': { title: '600 apps', createApps: () => generateApps(600, 1) },
  '6000-apps': { title: '6,000 apps', createApps: () => generateApps(6_000, 1) },
};

export type ScenarioName = keyof typeof SCENARIOS;

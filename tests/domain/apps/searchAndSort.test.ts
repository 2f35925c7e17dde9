import { buildAppCatalog, createCatalogApp } from '@/domain/apps/appCatalog';
import { filterByQuery } from '@/domain/apps/search';
import { sortApps } from '@/domain/apps/sortApps';
import type { InstalledApp } from '@/types/app';

import { createInstalledApp } from '../../support/builders';

function createCatalogApps(specs: Partial<InstalledApp>[]) {
  const apps = specs.map((spec, index) =>
    createCatalogApp(createInstalledApp({ packageName: `p${index}`, ...spec }), {}),
  );
  return buildAppCatalog(apps, new Intl.Collator('en')).apps;
}

function searchLabels(labels: string[], query: string): string[] {
  return filterByQuery(createCatalogApps(labels.map((label) => ({ label }))), query).map(
    (app) => app.label,
  );
}

describe('name order', () => {
  it('follows the locale across case, accents and scripts', () => {
    const apps = createCatalogApps(
      ['Zoo', 'Яндекс', 'éclair', 'apple', 'Fig'].map((label) => ({ label })),
    );
    expect(apps.map((app) => app.label)).toEqual(['apple', 'éclair', 'Fig', 'Zoo', 'Яндекс']);
  });

  it('orders equal labels by package name', () => {
    const apps = createCatalogApps([{ packageName: 'org.b' }, { packageName: 'org.a' }]);
    expect(apps.map((app) => app.packageName)).toEqual(['org.a', 'org.b']);
  });
});

describe('sortApps', () => {
  it('keeps name order among apps of equal size', () => {
    const apps = createCatalogApps([
      { label: 'B', sizeBytes: 1 },
      { label: 'A', sizeBytes: 1 },
      { label: 'C', sizeBytes: 2 },
    ]);
    expect(sortApps(apps, { key: 'SIZE', order: 'DESC' }).map((app) => app.label)).toEqual([
      'C',
      'A',
      'B',
    ]);
  });

  it('sorts by update date', () => {
    const apps = createCatalogApps([
      { label: 'A', updatedAt: '2026-02-01T00:00:00.000Z' },
      { label: 'B', updatedAt: '2025-12-01T00:00:00.000Z' },
    ]);
    expect(sortApps(apps, { key: 'UPDATED_AT', order: 'ASC' }).map((app) => app.label)).toEqual([
      'B',
      'A',
    ]);
  });
});

describe('filterByQuery', () => {
  it('ignores case and accents', () => {
    expect(searchLabels(['Café Finder', 'Tea'], 'CAFE')).toEqual(['Café Finder']);
  });

  it('treats punctuation literally', () => {
    expect(searchLabels(['C++ (beta)', 'Camera'], 'c++ (')).toEqual(['C++ (beta)']);
  });

  it('matches other scripts', () => {
    expect(searchLabels(['Яндекс', 'Maps'], 'янд')).toEqual(['Яндекс']);
  });
});

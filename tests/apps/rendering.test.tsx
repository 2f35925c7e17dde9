import type { ComponentType } from 'react';

import { generateApps } from '@/dev/scenarios/generateApps';

import { renderApp } from '../support/renderApp';
import { getListedPackageNames, longPressTestId, pressTestId } from '../support/userActions';

const mockRecordRowRender = jest.fn();
const mockRecordListRender = jest.fn();

jest.mock('@/components/list/ListRow', () => {
  const { createElement, Profiler } = jest.requireActual<typeof import('react')>('react');
  const { ListRow } = jest.requireActual('@/components/list/ListRow');
  return {
    ListRow: (props: { testID: string }) =>
      createElement(
        Profiler,
        { id: props.testID, onRender: (id) => mockRecordRowRender(id) },
        createElement(ListRow, props),
      ),
  };
});

// A Profiler around the list would also report the renders of its rows.
jest.mock('@/components/list/CardList', () => {
  const { createElement } = jest.requireActual<typeof import('react')>('react');
  const CardList: ComponentType = jest.requireActual('@/components/list/CardList').CardList;
  return {
    CardList: (props: object) => {
      mockRecordListRender();
      return createElement(CardList, props);
    },
  };
});

const APPS = generateApps(600, 1);

async function openList(tileName: string) {
  const device = await renderApp({ apps: APPS });
  await pressTestId(`home-tile-${tileName}`);
  return device;
}

describe.each(['user-apps', 'uninstaller'])('selecting a row in %s', (tileName) => {
  async function selectSecondRow() {
    const device = await openList(tileName);
    const [firstTestId = '', secondTestId = ''] = getListedPackageNames().map(
      (name) => `app-row-${name}`,
    );
    await (tileName === 'uninstaller' ? pressTestId : longPressTestId)(firstTestId);
    const storedValues = new Map(device.storedValues);
    mockRecordRowRender.mockClear();
    mockRecordListRender.mockClear();
    await pressTestId(secondTestId);
    return { device, storedValues, secondTestId };
  }

  it('renders only that row', async () => {
    const { secondTestId } = await selectSecondRow();
    expect(new Set(mockRecordRowRender.mock.calls.flat())).toEqual(new Set([secondTestId]));
  });

  it('does not render the list', async () => {
    await selectSecondRow();
    expect(mockRecordListRender).not.toHaveBeenCalled();
  });

  it('writes no storage', async () => {
    const { device, storedValues } = await selectSecondRow();
    expect(device.storedValues).toEqual(storedValues);
  });
});

describe('icons', () => {
  it('are requested once, and only for mounted rows', async () => {
    const device = await openList('user-apps');
    const requestedNames = device.calls
      .filter((call) => call.name === 'getAppIconUri')
      .map((call) => call.args[0]);
    expect(requestedNames.sort()).toEqual(getListedPackageNames().sort());
  });
});

import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ALPHA, APPS, BETA, GAMMA, getJobRow, startBackup } from './jobSteps';
import { actAndSettle, renderApp } from '../support/renderApp';

const mockRecordRender = jest.fn();

/** Wraps one exported component in a Profiler, which reports every render of its subtree. */
function mockProfileComponent(modulePath: string, exportName: string) {
  const { createElement, Profiler } = jest.requireActual<typeof import('react')>('react');
  const actualModule = jest.requireActual(modulePath);
  const component: ComponentType = actualModule[exportName];
  const profilerProps = { id: exportName, onRender: (id: string) => mockRecordRender(id) };
  return {
    ...actualModule,
    [exportName]: (props: object) =>
      createElement(Profiler, profilerProps, createElement(component, props)),
  };
}

jest.mock('@/app/navigation/RootNavigator', () =>
  mockProfileComponent('@/app/navigation/RootNavigator', 'RootNavigator'),
);
jest.mock('@/app/jobs/RunningJobItems', () =>
  mockProfileComponent('@/app/jobs/RunningJobItems', 'RunningJobItems'),
);
jest.mock('@/app/jobs/JobProgressHeader', () =>
  mockProfileComponent('@/app/jobs/JobProgressHeader', 'JobProgressHeader'),
);

/** Holds the second of three copies, whose progress events the test then sends. */
async function startHeldBackup() {
  const device = await renderApp({ apps: APPS });
  const copy = device.faults.holdCall({ name: 'copyBaseApk', argument: BETA.packageName });
  await startBackup(APPS);
  const onProgress = (await copy.reached).args[2] as (completedBytes: number) => void;
  const reportBytes = (completedBytes: number) => actAndSettle(() => onProgress(completedBytes));
  return { device, copy, reportBytes };
}

function getByteCount() {
  return screen.getByText(/MB of /, { includeHiddenElements: true });
}

describe('job progress', () => {
  it('shows the running app between a finished and a waiting one', async () => {
    await startHeldBackup();
    expect(getJobRow(ALPHA).getByText('Saved and checked')).toBeOnTheScreen();
    expect(getJobRow(BETA).getByText('Copying…')).toBeOnTheScreen();
    expect(getJobRow(GAMMA).getByText('Waiting')).toBeOnTheScreen();
  });

  it('adds the bytes of the running app to those of the finished ones', async () => {
    const { reportBytes } = await startHeldBackup();
    await reportBytes(5_000_000);
    expect(getByteCount()).toHaveTextContent('15.0 MB of 60.0 MB');
  });

  it('does not go back when a later step counts its bytes from 0', async () => {
    const { reportBytes } = await startHeldBackup();
    await reportBytes(20_000_000);
    await reportBytes(0);
    expect(getByteCount()).toHaveTextContent('30.0 MB of 60.0 MB');
  });

  it('renders no screen and no list for a progress event', async () => {
    const { reportBytes } = await startHeldBackup();
    const getRenderedIds = () => new Set(mockRecordRender.mock.calls.flat());
    expect(getRenderedIds().size).toBe(3);
    mockRecordRender.mockClear();
    await reportBytes(5_000_000);
    expect(getRenderedIds()).toEqual(new Set(['JobProgressHeader']));
  });

  it('writes no storage for a progress event', async () => {
    const { device, copy, reportBytes } = await startHeldBackup();
    const writeValue = jest.spyOn(device.storedValues, 'set');
    await reportBytes(5_000_000);
    expect(writeValue).not.toHaveBeenCalled();
    await actAndSettle(copy.release);
    expect(writeValue).toHaveBeenCalled();
  });

  it('announces the running app and the summary, and no progress event', async () => {
    const { copy, reportBytes } = await startHeldBackup();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    expect(announce).toHaveBeenLastCalledWith('Saving 2 of 3: Beta');
    announce.mockClear();
    await reportBytes(5_000_000);
    expect(announce).not.toHaveBeenCalled();
    await actAndSettle(copy.release);
    expect(announce).toHaveBeenLastCalledWith('3 saved');
  });
});

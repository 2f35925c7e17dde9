import type { JSHandle, Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FaultPoint } from '@/dev/device/faults';
import type { ErrorCode } from '@/types/errors';

import { longPressTestId } from './preview';

export type AppDriver = ReturnType<typeof createAppDriver>;

const PLACEHOLDER_PATTERN = /\\\{\\\{.*?\\\}\\\}/g;

/** User actions that address text by its translation key, so that they work in every language. */
export function createAppDriver(page: Page, device: JSHandle<FakeDevice>, t: TFunction) {
  /** Matches the whole text of `key`, with any value in place of each placeholder. */
  function getTextPattern(key: ParseKeys): RegExp {
    const escapedText = String(t(key)).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return new RegExp(`^${escapedText.replace(PLACEHOLDER_PATTERN, '.+')}$`);
  }

  // Covered screens stay mounted, and the top overlay is last in the document.
  const getByText = (key: ParseKeys) =>
    page.getByText(getTextPattern(key)).filter({ visible: true }).last();
  const getByTestId = (testId: string | RegExp) =>
    page.getByTestId(testId).filter({ visible: true }).first();
  const restartApp = () => device.evaluate((fakeDevice) => void fakeDevice.restartProcess());

  return {
    page,
    device,
    restartApp,
    pressText: (key: ParseKeys) => getByText(key).click(),
    pressLabel: (key: ParseKeys) =>
      page
        .getByRole('button', { name: getTextPattern(key) })
        .last()
        .click(),
    pressTestId: (testId: string | RegExp) => getByTestId(testId).click(),
    longPressTestId: (testId: string | RegExp) => longPressTestId(page, testId),
    typeQuery: (query: string) => page.getByRole('searchbox').fill(query),
    waitForText: (key: ParseKeys) => getByText(key).waitFor(),
    waitForTestId: (testId: string | RegExp) => getByTestId(testId).waitFor(),
    waitForSkeleton: () => page.getByRole('progressbar').first().waitFor(),
    holdCall: (point: FaultPoint) =>
      device.evaluate(({ faults }, faultPoint) => void faults.holdCall(faultPoint), point),
    failCall: (point: FaultPoint, errorCode: ErrorCode) =>
      device.evaluate(({ faults }, fault) => faults.failCall(fault.point, fault.errorCode), {
        point,
        errorCode,
      }),
  };
}

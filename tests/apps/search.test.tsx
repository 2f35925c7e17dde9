import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import {
  getListedPackageNames,
  pressTestId,
  typeQuery,
  withinTestId,
} from '../support/userActions';

async function openSearch() {
  await renderApp({
    apps: [
      { packageName: 'org.photo.editor', label: 'Retouch' },
      { packageName: 'com.android.photos', label: 'Gallery', isSystem: true },
      { packageName: 'com.notes', label: 'Notes' },
    ],
  });
  await pressTestId('home-search');
}

describe('Search', () => {
  it('acceptance check 12: a substring of a package name finds user and system apps with type chips', async () => {
    await openSearch();
    await typeQuery('photo');
    expect(getListedPackageNames()).toEqual(['com.android.photos', 'org.photo.editor']);
    expect(withinTestId('app-row-com.android.photos').getByLabelText('System')).toBeOnTheScreen();
    expect(withinTestId('app-row-org.photo.editor').getByLabelText('User')).toBeOnTheScreen();
  });

  it('applies the query 200 ms after the last key', async () => {
    await openSearch();
    fireEvent.changeText(screen.getByRole('searchbox'), 'notes');
    await act(() => jest.advanceTimersByTimeAsync(199));
    expect(getListedPackageNames()).toEqual([]);
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(getListedPackageNames()).toEqual(['com.notes']);
  });

  it('treats a query of spaces as no query', async () => {
    await openSearch();
    await typeQuery('   ');
    expect(screen.getByText('Find any app')).toBeOnTheScreen();
  });

  it('opens App Details from a result', async () => {
    await openSearch();
    await typeQuery('notes');
    await pressTestId('app-row-com.notes');
    expect(screen.getByText('App Details')).toBeOnTheScreen();
  });
});

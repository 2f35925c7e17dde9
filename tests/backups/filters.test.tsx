import { screen } from '@testing-library/react-native';

import {
  BANK,
  BANK_STEM,
  CHAT,
  CHAT_STEM,
  getListedStems,
  renderBackups,
  updateBank,
} from './backupScenarios';
import { actAndSettle } from '../support/renderApp';
import { longPressTestId, pressButton, selectFilter, typeQuery } from '../support/userActions';

const GAMES = [1, 2, 3, 4].map((number) => ({ packageName: `io.game${number}` }));

/** Six backups, of which only BANK's is outdated. */
const renderLongList = () => renderBackups([BANK, CHAT, ...GAMES], updateBank);

describe('searching backups', () => {
  it('starts collapsed in a short list', async () => {
    await renderBackups([BANK, CHAT]);
    expect(screen.queryByRole('searchbox')).toBeNull();
    await pressButton('Search backups');
    await typeQuery('harbor');
    expect(getListedStems()).toEqual([BANK_STEM]);
  });

  it('matches a substring of a package name and shows the size of the matches', async () => {
    await renderLongList();
    await typeQuery('ORG.CH');
    expect(getListedStems()).toEqual([CHAT_STEM]);
    expect(screen.getByText('1 match · 50.0 MB')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderLongList();
    await typeQuery('zzz');
    expect(screen.getByText('No apps match')).toBeOnTheScreen();
  });
});

describe('filter pills', () => {
  it('count only the states that occur', async () => {
    await renderLongList();
    const [allPill, outdatedPill, savedPill, ...otherPills] = screen.getAllByRole('radio');
    expect(allPill).toHaveTextContent('All6');
    expect(outdatedPill).toHaveTextContent('Outdated1');
    expect(savedPill).toHaveTextContent('Saved5');
    expect(otherPills).toHaveLength(0);
  });

  it('are hidden while every backup has the same state', async () => {
    await renderBackups([BANK, CHAT, ...GAMES]);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('list the backups of the chosen state', async () => {
    await renderLongList();
    await selectFilter(/Outdated/);
    expect(getListedStems()).toEqual([BANK_STEM]);
  });

  it('limit Select All to the chosen state', async () => {
    await renderLongList();
    await selectFilter(/Saved/);
    await longPressTestId(`backup-row-${CHAT_STEM}`);
    await pressButton('Select All');
    expect(screen.getByText('5 selected')).toBeOnTheScreen();
  });

  it('return to All when the chosen state no longer occurs', async () => {
    const device = await renderLongList();
    await selectFilter(/Outdated/);
    await actAndSettle(() => device.removeApp(BANK.packageName));
    expect(screen.getByRole('radio', { name: /All/ })).toBeChecked();
    expect(getListedStems()).toHaveLength(6);
  });
});

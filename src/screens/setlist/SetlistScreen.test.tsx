import { screen } from '@testing-library/react-native';

import { SAMPLE_SETLIST } from '@/test/fixtures/songs';
import { getTimes } from '@/test/helpers/programs';
import { renderApp } from '@/test/helpers/renderApp';
import {
  getButton,
  getShownBpm,
  getTextField,
  openTab,
  performAccessibilityAction,
  pressButton,
  typeText,
  waitForSheetToClose,
} from '@/test/helpers/ui';

async function openSetlist(prefs = {}) {
  const app = await renderApp({ setlist: SAMPLE_SETLIST, prefs });
  await openTab('Setlist');
  return app;
}

async function openSaveMode() {
  const app = await renderApp({ setlist: SAMPLE_SETLIST });
  await pressButton('Mémoriser');
  return app;
}

async function chooseMenuItem(name) {
  await pressButton('Options de l’emplacement 3');
  await pressButton(name);
  await waitForSheetToClose();
}

it('explains how to save when every slot is empty', async () => {
  await renderApp();

  await openTab('Setlist');

  expect(
    screen.getByText('Règle ton morceau dans l’onglet Simple, puis touche « Mémoriser ».'),
  ).toBeVisible();
});

it('counts the songs', async () => {
  await openSetlist();

  expect(screen.getByText('6 morceaux sur 20')).toBeVisible();
});

describe('loading a slot', () => {
  it('while idle shows the song in Simple and stays silent', async () => {
    const { engine } = await openSetlist();

    await pressButton(/^Emplacement 4,/);

    expect(getShownBpm()).toBe(76);
    expect(engine.isStreaming).toBe(false);
  });

  it('while Simple plays switches at the next bar', async () => {
    const { engine, playFor } = await renderApp({ setlist: SAMPLE_SETLIST });
    await pressButton('Démarrer');
    await playFor(0.7);
    await openTab('Setlist');

    await pressButton(/^Emplacement 7, Rappel, 168 BPM/);
    await playFor(2);

    expect(getTimes(engine.heardClicks)).toEqual([0, 0.5, 1, 1.5, 2, 2.357143]);
  });

  it('while Training plays stops the exercise', async () => {
    const { engine } = await renderApp({ setlist: SAMPLE_SETLIST });
    await openTab('Entraînement');
    await pressButton('Démarrer');
    await openTab('Setlist');

    await pressButton(/^Emplacement 4,/);

    expect(engine.isStreaming).toBe(false);
  });

  it('marks it as loaded', async () => {
    await openSetlist();

    await pressButton(/^Emplacement 3,/);
    await openTab('Setlist');

    expect(
      getButton('Emplacement 3, Ballade, 95 BPM, 6/8, Croches, Sur le 1, chargé'),
    ).toBeVisible();
  });
});

describe('saving', () => {
  it('stores the current settings with a trimmed name and the time', async () => {
    const { storage } = await openSaveMode();
    await pressButton('Emplacement 5, Vide');
    jest.setSystemTime(new Date('2027-03-01T18:30:00Z'));

    typeText('  Valse  ');
    await pressButton('Enregistrer');

    expect(storage.readJson('setlist')[4]).toEqual({
      index: 5,
      name: 'Valse',
      bpm: 120,
      signatureId: '4/4',
      subdivisionId: 'quarter',
      accentId: 'one',
      updatedAt: expect.stringMatching(/^2027-03-01T18:30:00\.\d{3}Z$/),
    });
  });

  it('is offered, with a default name, by an empty slot outside save mode', async () => {
    await openSetlist();

    await pressButton('Emplacement 5, Vide');

    expect(getTextField()).toHaveDisplayValue('Morceau 5');
  });

  it('to a filled slot asks for confirmation, then offers its name', async () => {
    await openSaveMode();
    await pressButton(/^Emplacement 3,/);
    expect(screen.getByText('Remplacer « Ballade » ?')).toBeVisible();

    await pressButton('Remplacer');

    expect(getTextField()).toHaveDisplayValue('Ballade');
  });

  it.each(['Été à Noël 🥁', 'W'.repeat(30), '<b>{{x}}</b>'])(
    'keeps the name %s as typed across a relaunch',
    async (name) => {
      const { relaunchApp } = await openSaveMode();
      await pressButton('Emplacement 5, Vide');
      typeText(name);
      await pressButton('Enregistrer');

      await relaunchApp();
      await openTab('Setlist');

      expect(screen.getByText(name)).toBeVisible();
    },
  );

  it.each([
    ['   ', 'Donne un nom à ce morceau.'],
    ['W'.repeat(31), 'Ce nom dépasse 30 caractères.'],
  ])('is disabled for the name %j, with the reason', async (name, expectedMessage) => {
    await openSaveMode();
    await pressButton('Emplacement 5, Vide');

    typeText(name);

    expect(getButton('Enregistrer')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

it.each([
  ['"Annuler"', () => pressButton('Annuler')],
  ['saving', () => pressButton('Emplacement 5, Vide').then(() => pressButton('Enregistrer'))],
  ['leaving the tab', () => openTab('Simple').then(() => openTab('Setlist'))],
])('ends save mode on %s', async (_title, performSteps) => {
  await openSaveMode();
  expect(screen.getByRole('heading', { name: 'Mémoriser' })).toBeVisible();

  await performSteps();

  expect(screen.getByRole('heading', { name: 'Setlist' })).toBeVisible();
});

describe('the slot menu', () => {
  it('renames a song and keeps its settings', async () => {
    await openSetlist();

    await chooseMenuItem('Renommer');
    typeText('Slow');
    await pressButton('Enregistrer');

    expect(getButton('Emplacement 3, Slow, 95 BPM, 6/8, Croches, Sur le 1')).toBeVisible();
  });

  it('overwrites the settings of a song and keeps its name', async () => {
    await openSetlist();

    await chooseMenuItem('Remplacer par les réglages actuels');
    await pressButton('Remplacer');

    expect(getButton(/^Emplacement 3, Ballade, 120 BPM, 4\/4, Noires/)).toBeVisible();
  });

  it.each(['Renommer', 'Remplacer par les réglages actuels', 'Effacer'])(
    'changes nothing when "%s" is cancelled',
    async (itemName) => {
      const { storage } = await openSetlist();

      await chooseMenuItem(itemName);
      await pressButton('Annuler');

      expect(storage.readJson('setlist')).toEqual(SAMPLE_SETLIST);
    },
  );

  it('opens a dialog only once the sheet has closed', async () => {
    await openSetlist();
    await pressButton('Options de l’emplacement 3');
    await pressButton('Renommer');
    expect(screen.queryByText('Nom du morceau')).toBeNull();

    await waitForSheetToClose();

    expect(screen.getByText('Nom du morceau')).toBeVisible();
  });
});

describe('reordering with a screen reader', () => {
  it.each([
    ['moveUp', ['Ouverture', 'Ballade', 'Funk du jeudi', 'Blues en mi']],
    ['moveDown', ['Ouverture', 'Funk du jeudi', 'Blues en mi', 'Ballade']],
  ])('stores the order after %s', async (actionName, expectedNames) => {
    const { storage } = await openSetlist();
    await pressButton('Organiser');

    await performAccessibilityAction(screen.getByLabelText(/^Emplacement 3,/), actionName);

    expect(
      storage
        .readJson('setlist')
        .slice(0, 4)
        .map((slot) => slot.name),
    ).toEqual(expectedNames);
  });

  it('does not offer to move the first song up', async () => {
    await openSetlist();

    await pressButton('Organiser');

    expect(screen.getByLabelText(/^Emplacement 1,/)).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Descendre' },
    ]);
  });
});

describe('the slot navigator', () => {
  it('follows a rename', async () => {
    await openSetlist({ loadedSlotNumber: 3 });
    await chooseMenuItem('Renommer');
    typeText('Slow');
    await pressButton('Enregistrer');

    await openTab('Simple');

    expect(screen.getByText('3 · Slow')).toBeVisible();
  });

  it('follows a move', async () => {
    await openSetlist({ loadedSlotNumber: 3 });
    await pressButton('Organiser');
    await performAccessibilityAction(screen.getByLabelText(/^Emplacement 4,/), 'moveUp');

    await openTab('Simple');

    expect(screen.getByText('4 · Ballade')).toBeVisible();
  });

  it('has no loaded slot after a clear', async () => {
    const { storage } = await openSetlist({ loadedSlotNumber: 3 });
    await chooseMenuItem('Effacer');
    await pressButton('Effacer');

    await openTab('Simple');

    expect(screen.queryByRole('button', { name: 'Morceau suivant' })).toBeNull();
    expect(storage.readJson('prefs').loadedSlotNumber).toBeNull();
  });
});

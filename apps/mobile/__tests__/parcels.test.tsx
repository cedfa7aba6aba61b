import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useParcelsStore } from '@/stores/parcels.store';
import { renderApp } from '@/testing';
import { createTestSnapshot } from '@/testing/snapshots';
import { failWrites, getRepository, readRows, restoreWrites } from '@/testing/storage';

const CAPITAL = '401234567890';
const BEACH = '505683127704';
const ANNOTATION = { label: 'Solar de Peña', note: 'Call on Monday' };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const selectSavedTab = () => fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
const getSavedEntry = () => useParcelsStore.getState().saved[0];

/** Two parcels in History, of which the beach one is saved with a label and a note. */
async function storeParcels() {
  const beach = createTestSnapshot({ id: 'beach', designation: BEACH, municipality: 'HIGÜEY' });
  const repository = getRepository();
  await repository.writeSnapshot(createTestSnapshot(), new Date().toISOString());
  await repository.writeSnapshot(beach, '2026-03-05T15:00:00.000Z');
  await repository.saveParcel(beach);
  await repository.annotateParcel('beach', ANNOTATION);
}

const renderLists = (options) => renderApp({ url: '/parcels', prepare: storeParcels, ...options });

async function openEditor() {
  await renderLists();
  pressButton(`Options for ${ANNOTATION.label}`);
  pressButton('Edit name and note');
}

describe('states', () => {
  it('shows the empty text on first use', async () => {
    await renderApp({ url: '/parcels' });
    expect(screen.getByText('Your looked-up parcels will appear here')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderLists();
    act(() => useParcelsStore.setState({ status: 'loading' }));
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads again after a failed read', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const readItem = jest.mocked(AsyncStorage.getItem).getMockImplementation();
    jest.mocked(AsyncStorage.getItem).mockImplementation(async (key) => {
      if (key.includes('/saved/')) throw new Error('disk I/O error');
      return readItem(key);
    });
    await renderApp({ url: '/parcels' });
    jest.mocked(AsyncStorage.getItem).mockImplementation(readItem);
    pressButton('Retry');
    expect(await screen.findByText('No lookups yet')).toBeOnTheScreen();
  });

  it('reports a damaged record', async () => {
    await AsyncStorage.setItem('user/user-1/parcels/history/0', '{"damaged":1}');
    await renderLists();
    expect(screen.getByText(/1 record in this list is damaged/)).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('shows the location, area and risk', async () => {
    await renderLists();
    expect(screen.getByRole('button', { name: new RegExp(`^${CAPITAL}`) })).toHaveTextContent(
      /Santo Domingo de Guzmán.*1,000 m².*Protected 25\.0%/,
    );
  });

  it('groups by date', async () => {
    await renderLists();
    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  });

  it('opens the parcel', async () => {
    await renderLists();
    fireEvent.press(screen.getByText(BEACH));
    await waitFor(() => expect(screen).toHavePathname('/parcel/beach'));
  });

  it('filters without accents', async () => {
    await renderLists();
    fireEvent.changeText(screen.getByLabelText('Filter parcels'), 'higuey');
    expect(screen.getByText(BEACH)).toBeOnTheScreen();
    expect(screen.queryByText(CAPITAL)).toBeNull();
  });

  it('offers to show all when nothing matches', async () => {
    await renderLists();
    fireEvent.changeText(screen.getByLabelText('Filter parcels'), 'pedernales');
    pressButton('Show all');
    expect(await screen.findByText(CAPITAL)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('deletes a row on a swipe', async () => {
    await renderLists();
    fireEvent(screen.UNSAFE_getAllByType(Swipeable)[0], 'swipeableOpen');
    await screen.findByText('Deleted from History');
    expect(screen.queryByText(CAPITAL)).toBeNull();
  });

  it('restores the label and the note on undo', async () => {
    await renderLists();
    selectSavedTab();
    pressButton(`Options for ${ANNOTATION.label}`);
    pressButton('Remove from Saved');
    await screen.findByText('No saved parcels yet');
    pressButton('Undo');
    expect(await screen.findByText(ANNOTATION.note)).toBeOnTheScreen();
  });

  it('keeps the row and says so when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await renderLists();
    failWrites();
    pressButton(`Options for ${CAPITAL}`);
    pressButton('Delete from History');
    await screen.findByText(/We could not save to this phone/);
    expect(screen.getByText(CAPITAL)).toBeOnTheScreen();
  });

  it('deletes all History after confirmation, and keeps Saved', async () => {
    await renderLists();
    pressButton('More options');
    pressButton('Delete all History');
    pressButton('Delete all');
    await screen.findByText('No lookups yet');
    selectSavedTab();
    expect(screen.getByText(BEACH)).toBeOnTheScreen();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await renderLists();
    pressButton('More options');
    pressButton('Delete all History');
    pressButton('Cancel');
    expect(screen.getByText(CAPITAL)).toBeOnTheScreen();
  });
});

describe('exporting all saved parcels', () => {
  async function exportSaved(menuLabel) {
    pressButton('More options');
    pressButton(new RegExp(menuLabel));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  it.each(['KML', 'DXF'])('shares one %s file with the saved parcels only', async (format) => {
    const { services } = await renderLists();
    await exportSaved(`Export saved as ${format}`);
    const [{ uri }] = services.sharing.shareFile.mock.lastCall;
    const path = uri.replace('memory://cache/', '');
    const content = await services.files.readText({ root: 'cache', path });
    expect(content).toContain(BEACH);
    expect(content).not.toContain(CAPITAL);
  });

  it('reports a saved parcel whose snapshot is unreadable', async () => {
    await renderLists();
    const [[key]] = await readRows('/snapshot/beach/');
    await AsyncStorage.setItem(key, '{');
    await exportSaved('Export saved as KML');
    expect(screen.getByText(/The copy of 1 parcel is missing/)).toBeOnTheScreen();
  });

  it('offers a retry when the file cannot be built', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { services } = await renderLists();
    jest.spyOn(services.files, 'write').mockRejectedValueOnce(new Error('disk is full'));
    await exportSaved('Export saved as KML');
    expect(screen.getByText('Could not build file')).toBeOnTheScreen();
    pressButton('Retry');
    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  });
});

describe('label and note editor', () => {
  it('stores the label with its whitespace collapsed', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), '  Lot\n by  the sea ');
    pressButton('Save changes');
    await waitFor(() => expect(getSavedEntry().label).toBe('Lot by the sea'));
  });

  it('refuses a label that is too long, without cutting it', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(61));
    expect(screen.getByText('Use 60 characters or fewer. There are 61 now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  it('closes without a question when nothing changed', async () => {
    await openEditor();
    pressButton('Close');
    expect(screen.queryByText(/Name and note|Discard your changes/)).toBeNull();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Draft');
    pressButton('Close');
    pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  it('keeps the stored note when the user discards', async () => {
    await openEditor();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Draft');
    pressButton('Close');
    pressButton('Discard');
    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(getSavedEntry().note).toBe(ANNOTATION.note);
  });

  it('stores the typed text on a second try after a failed write', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await openEditor();
    failWrites();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Draft');
    pressButton('Save changes');
    await screen.findByText(/We could not save the changes/);
    restoreWrites();
    pressButton('Save changes');
    await waitFor(() => expect(getSavedEntry().note).toBe('Draft'));
  });
});

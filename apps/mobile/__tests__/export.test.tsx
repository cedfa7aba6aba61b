import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createFakeServices, createParcel, createRisk, mockApi, renderApp } from '@/testing';
import { createSurroundings } from '@/testing/shapes';

async function openExport({
  parcel = createParcel(),
  services = createFakeServices(),
  replyWithSurroundings = async () => [200, createSurroundings()],
} = {}) {
  mockApi
    .onGet(`/parcels/${parcel.id}`)
    .reply(200, { status: 'found', parcel, risk: createRisk(), otherMatches: [] });
  mockApi.onGet(`/parcels/${parcel.id}/surroundings`).reply(replyWithSurroundings);
  await renderApp({ url: `/parcel/${parcel.id}/export`, services });
  await screen.findByText('Preview');
  await flushBuild();
  return services;
}

function flushBuild() {
  return act(() => jest.advanceTimersByTimeAsync(10));
}

async function selectFormat(name) {
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
  await flushBuild();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushBuild();
}

function silenceWarnings() {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

afterEach(() => jest.restoreAllMocks());

describe('sharing', () => {
  it.each([
    ['PDF', 'Lindero-401234567890.pdf', 'application/pdf', 'com.adobe.pdf'],
    ['DXF', 'Lindero-401234567890.dxf', 'image/vnd.dxf', 'com.autodesk.dxf'],
    [
      'KML',
      'Lindero-401234567890.kml',
      'application/vnd.google-earth.kml+xml',
      'com.google.earth.kml',
    ],
    ['KMZ', 'Lindero-401234567890.kmz', 'application/vnd.google-earth.kmz', 'com.google.earth.kmz'],
  ])('shares the %s as %s', async (format, fileName, mimeType, uti) => {
    const { sharing } = await openExport();
    await selectFormat(format);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
    await pressButton('Share');
    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringContaining(fileName),
      fileName,
      mimeType,
      uti,
    });
  });

  it('shares the vertex table', async () => {
    const { sharing } = await openExport();
    await pressButton('More ways to share');
    await pressButton(/Vertex table/);
    expect(sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Lindero-401234567890.csv' }),
    );
  });

  it('shares the summary', async () => {
    const { sharing } = await openExport();
    await pressButton('More ways to share');
    await pressButton(/Summary for chat/);
    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('401234567890'));
  });

  it('ignores a second tap while the share sheet is open', async () => {
    const { sharing } = await openExport();
    sharing.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressButton('Share');
    await pressButton('Share');
    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    silenceWarnings();
    const { sharing } = await openExport();
    sharing.shareFile.mockRejectedValue(new Error('no activity'));
    await pressButton('Share');
    expect(screen.getByText('We could not share. Try again.')).toBeOnTheScreen();
  });
});

describe('printing', () => {
  it('prints the PDF', async () => {
    const { printer } = await openExport();
    await pressButton('Print');
    expect(printer.printPdf).toHaveBeenCalledWith(
      expect.stringContaining('Lindero-401234567890.pdf'),
    );
  });

  it('is not offered for other formats', async () => {
    await openExport();
    await selectFormat('DXF');
    expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
  });
});

describe('building', () => {
  it('disables sharing until the file is ready', async () => {
    const services = createFakeServices();
    services.printer.renderPdf.mockReturnValue(new Promise(() => undefined));
    await openExport({ services });
    expect(screen.getByText('Building the file…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('discards a PDF that finishes after the format changed', async () => {
    const services = createFakeServices();
    let finishRendering;
    services.printer.renderPdf.mockReturnValue(
      new Promise((resolve) => (finishRendering = resolve)),
    );
    await openExport({ services });
    await selectFormat('DXF');
    await act(async () => finishRendering(new Uint8Array()));
    await pressButton('Share');
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Lindero-401234567890.dxf' }),
    );
  });

  it('offers a retry after a failure', async () => {
    silenceWarnings();
    const services = createFakeServices();
    services.printer.renderPdf.mockRejectedValue(new Error('disk full'));
    await openExport({ services });
    expect(screen.getByText('Could not build file')).toBeOnTheScreen();

    services.printer.renderPdf.mockResolvedValue(new Uint8Array());
    await pressButton(/Retry|Try again/);
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('builds the PDF again when the surroundings arrive', async () => {
    let sendReply;
    const reply = new Promise((resolve) => (sendReply = resolve));
    const { printer } = await openExport({ replyWithSurroundings: () => reply });
    expect(printer.renderPdf).toHaveBeenLastCalledWith(expect.stringContaining('not downloaded'));

    await act(async () => sendReply([200, createSurroundings()]));
    await flushBuild();
    expect(printer.renderPdf).toHaveBeenLastCalledWith(
      expect.not.stringContaining('not downloaded'),
    );
  });
});

describe('preview', () => {
  it('counts the pages', async () => {
    await openExport();
    fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 2, 3);
    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('still allows sharing when the viewer fails', async () => {
    await openExport();
    fireEvent(screen.getByTestId('pdf-view'), 'error');
    expect(screen.getByText('Preview unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('draws the content of other formats with native SVG', async () => {
    await openExport();
    await selectFormat('DXF');
    const drawing = screen.getByRole('img', { name: 'Drawing of what the file contains' });
    fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 350, height: 300 } } });
    expect(drawing.findAllByType('RNSVGClipPath')).toHaveLength(3);
  });

  it('says when the surroundings are missing', async () => {
    await openExport({ replyWithSurroundings: async () => [503] });
    expect(screen.getByText(/No surroundings yet/)).toBeOnTheScreen();
  });

  it('says that the parcel is annulled', async () => {
    await openExport({ parcel: createParcel({ status: 'annulled' }) });
    expect(screen.getByText('Annulled parcel.')).toBeOnTheScreen();
  });
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<NativePdfView uri="file:///a.pdf" {...handlers} />);
  return handlers;
}

it('opens the file at uri', () => {
  renderViewer();
  expect(screen.root).toHaveProp('source', { uri: 'file:///a.pdf' });
});

it('reports the first page once the file loads', () => {
  const { onPageChange } = renderViewer();
  fireEvent(screen.root, 'loadComplete', 3);
  expect(onPageChange).toHaveBeenCalledWith(1, 3);
});

it('reports a page turn', () => {
  const { onPageChange } = renderViewer();
  fireEvent(screen.root, 'pageChanged', 2, 3);
  expect(onPageChange).toHaveBeenCalledWith(2, 3);
});

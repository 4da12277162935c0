import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';
import { makePdf } from './print.native';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('./print.native', () => ({ makePdf: jest.fn() }));

const job = { html: '<p>Račun</p>', name: 'Račun 2027-0001' };

function show(onError = jest.fn()) {
  render(<PdfView job={job} placeholder={<Text>Wait</Text>} onError={onError} />);
  return onError;
}

test('previews a local PDF of the page, trusting no certificate', async () => {
  makePdf.mockResolvedValue('file:///cache/outbox/preview.pdf');

  const onError = show();

  expect(screen.getByText('Wait')).toBeTruthy();
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  expect(makePdf.mock.calls).toEqual([[{ html: job.html, name: 'preview' }]]);
  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///cache/outbox/preview.pdf' },
    trustAllCerts: false,
    onError,
  });
});

test('reports a page that could not be printed', async () => {
  const failure = new Error('No space left');
  makePdf.mockRejectedValue(failure);

  const onError = show();

  await waitFor(() => expect(onError).toHaveBeenCalledWith(failure));
  expect(Pdf).not.toHaveBeenCalled();
});

test('takes the old PDF away while a changed page is printed', async () => {
  makePdf.mockResolvedValue('file:///cache/outbox/preview.pdf');
  const onError = show();
  await waitFor(() => expect(Pdf).toHaveBeenCalled());

  const paid = { ...job, html: '<p>Plačano</p>' };
  screen.rerender(<PdfView job={paid} placeholder={<Text>Wait</Text>} onError={onError} />);

  expect(screen.getByText('Wait')).toBeTruthy();
  await waitFor(() => expect(screen.queryByText('Wait')).toBeNull());
  expect(makePdf).toHaveBeenLastCalledWith({ html: paid.html, name: 'preview' });
});

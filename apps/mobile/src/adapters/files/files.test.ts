import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { forgetSharedFiles, shareFile } from './files';
import { sharePdf } from './print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const inOutbox = (name) => new File(Paths.cache, 'outbox', name);
const csv = { name: 'flights.csv', mediaType: 'text/csv' };

test('a file is shared under its name, in place of an earlier one', async () => {
  await shareFile({ ...csv, content: 'an earlier, longer export' });
  await shareFile({ ...csv, content: 'Kobala' });

  expect(await inOutbox('flights.csv').text()).toBe('Kobala');
  expect(shareAsync).toHaveBeenLastCalledWith(inOutbox('flights.csv').uri, {
    mimeType: 'text/csv',
    dialogTitle: 'flights.csv',
  });
});

test('a name cannot lead out of the outbox, which can be emptied', async () => {
  await shareFile({ ...csv, name: '../a/b c.csv', content: '' });
  expect(inOutbox('a-b-c.csv').exists).toBe(true);
  forgetSharedFiles();
  expect(inOutbox('a-b-c.csv').exists).toBe(false);
});

test('a PDF is A4, and is shared under its own name', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  printed.create();
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });

  await sharePdf({ html: '<h1>Invoice</h1>', name: '2027-0001' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<h1>Invoice</h1>',
    width: 595,
    height: 842,
    textZoom: 100,
    margins: { top: 45, bottom: 45, left: 0, right: 0 },
  });
  expect(await inOutbox('2027-0001.pdf').text()).toBe('%PDF');
  expect(shareAsync).toHaveBeenCalledWith(inOutbox('2027-0001.pdf').uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: '2027-0001',
  });
});

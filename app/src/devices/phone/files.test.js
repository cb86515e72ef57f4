import { bootPhone, nativeError, nativeModule } from './test/phone.js';

const LOCAL_URI = 'file:///cache/roster.csv';

function launchFiles() {
  const picker = nativeModule({
    pick: () => [{ uri: 'content://drive/41', name: 'roster.csv', size: 4 }],
    keepLocalCopy: () => [{ status: 'success', localUri: LOCAL_URI }],
  });
  const share = nativeModule({ open: () => ({ success: false }), isBase64File: () => false });
  bootPhone('ios', { RNDocumentPicker: picker, RNShare: share });
  return { files: require('./files.js').files, picker, shared: () => share.open.mock.calls[0][0] };
}

afterEach(() => jest.restoreAllMocks());

test('a picked file is read as its own bytes, whatever their encoding', async () => {
  const { files } = launchFiles();
  const utf16 = [0xff, 0xfe, 0x62, 0x00];
  jest.spyOn(global, 'fetch').mockResolvedValue(new Response(new Uint8Array(utf16)));

  const file = await files.pick();

  expect([...new Uint8Array(await file.read())]).toEqual(utf16);
  expect(fetch).toHaveBeenCalledWith(LOCAL_URI);
});

test('closing the picker gives no file', async () => {
  const { files, picker } = launchFiles();
  picker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));

  expect(await files.pick()).toBeNull();
});

test('a file that cannot be copied is an error, not an empty file', async () => {
  const { files, picker } = launchFiles();
  picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  const file = await files.pick();

  await expect(file.read()).rejects.toThrow('No space left');
});

test('a saved file holds its text as UTF-8', async () => {
  const { files, shared } = launchFiles();
  const text = 'bib,name\n101,이민 Zoë';

  await files.save({ name: 'roster.csv', mimeType: 'text/csv', text });

  expect(shared().urls).toEqual([`data:text/csv;base64,${Buffer.from(text).toString('base64')}`]);
});

test("a slash in an event's name makes no folder", async () => {
  const { files, shared } = launchFiles();

  await files.print({ name: 'Lakeside 10/20 km', html: '<h1>Report</h1>' });

  expect(shared().filenames).toEqual(['Lakeside 10-20 km.html']);
});

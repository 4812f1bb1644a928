import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// jest-expo searches a stack trace for the in-memory file system's package, and the test setup shortens those.
Error.stackTraceLimit = 10;

const REQUEST = {
  url: 'https://dayline.example/customers.csv',
  headers: { Authorization: 'Bearer token' },
};

const downloadFile = jest
  .spyOn(File, 'downloadFileAsync')
  .mockImplementation(async (_url, file) => file.write('Name'));

function shareDownload(signal = new AbortController().signal) {
  return files.shareCsvDownload(REQUEST, 'customers.csv', signal);
}

function getDownloadedFile() {
  return downloadFile.mock.calls[0][1];
}

function createPickerCopy() {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create({ idempotent: true });
  const copy = new File(directory, 'copy.csv');
  copy.write('Name');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: copy.uri, name: 'list.csv' }],
  });
  return copy;
}

describe('shareCsvDownload', () => {
  it("sends the request's headers", async () => {
    await shareDownload();

    expect(downloadFile).toHaveBeenCalledWith(
      REQUEST.url,
      expect.any(File),
      expect.objectContaining({ headers: REQUEST.headers }),
    );
  });

  it('shares the downloaded file under its name', async () => {
    await shareDownload();

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/customers\.csv$/),
      { mimeType: 'text/csv' },
    );
  });

  it('keeps the file when shareAsync resolves', async () => {
    await shareDownload();

    expect(getDownloadedFile().exists).toBe(true);
  });

  it('deletes the file after 10 minutes', async () => {
    await shareDownload();

    jest.advanceTimersByTime(10 * 60_000);

    expect(getDownloadedFile().exists).toBe(false);
  });

  it('deletes a partial download without sharing it', async () => {
    downloadFile.mockImplementationOnce(async (_url, file) => {
      file.write('Na');
      throw new Error('Connection reset');
    });

    await expect(shareDownload()).rejects.toThrow('Connection reset');

    expect(shareAsync).not.toHaveBeenCalled();
    expect(getDownloadedFile().exists).toBe(false);
  });

  it('does not share a download that ends after its cancellation', async () => {
    const controller = new AbortController();
    const result = shareDownload(controller.signal);

    controller.abort();

    await expect(result).rejects.toThrow();
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickSpreadsheet', () => {
  it("gives the upload the uri and the type that Android's FormData requires", async () => {
    const { uri } = createPickerCopy();

    const { content } = await files.pickSpreadsheet();

    expect(content).toEqual({
      uri,
      name: 'list.csv',
      type: 'application/octet-stream',
    });
  });

  it('measures a file whose provider reports no size', async () => {
    createPickerCopy();

    expect(await files.pickSpreadsheet()).toMatchObject({ byteCount: 4 });
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickSpreadsheet()).toBeNull();
  });
});

it('clears picked copies and downloads from the cache', async () => {
  const copy = createPickerCopy();
  await shareDownload();

  files.clearCache();

  expect([copy.exists, getDownloadedFile().exists]).toEqual([false, false]);
});

it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  "deletes the photo copies in the cache's %s directory",
  (name) => {
    const directory = new Directory(Paths.cache, name);
    directory.create();
    const copy = new File(directory, 'photo.jpg');
    copy.write('JPEG');

    files.deletePhotoCopies();

    expect(copy.exists).toBe(false);
  },
);

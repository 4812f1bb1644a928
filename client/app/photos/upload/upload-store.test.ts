import { createUploadStore } from './upload-store';

it('fails the waiting uploads with one whose request fails, so that none overtakes it', () => {
  const store = createUploadStore();
  const { addUploads, failUpload } = store.getState();
  addUploads([{ clientId: 'first' }, { clientId: 'second' }]);

  failUpload('first', new Error('Network error'));

  expect(store.getState().uploads).toMatchObject([
    { status: 'failed' },
    { status: 'failed' },
  ]);
});

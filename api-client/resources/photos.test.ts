import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient } from '../index';

const IMAGE = new File(['jpeg bytes'], 'photo.jpg', { type: 'image/jpeg' });

/** Uploads a photo and returns the request that reaches the transport. */
async function captureUpload(fields, file, onProgress) {
  const adapter = vi.fn().mockResolvedValue({ status: 201, data: {} });
  const api = createApiClient({
    baseUrl: '',
    getToken: () => 'token',
    adapter,
  });
  await api.uploadPhoto('1', fields, file, onProgress);
  return adapter.mock.calls[0][0];
}

describe('uploadPhoto', () => {
  it('posts an authenticated multipart request', async () => {
    const request = await captureUpload({ kind: 'shop' }, IMAGE);

    expect(request).toMatchObject({ method: 'post', url: '/shops/1/photos' });
    expect(request.headers.get('Authorization')).toBe('Bearer token');
    expect(request.data).toBeInstanceOf(FormData);
  });

  it('has a timeout of 60 s', async () => {
    const request = await captureUpload({ kind: 'shop' }, IMAGE);

    expect(request.timeout).toBe(60_000);
  });

  it('reports the fraction that has been sent', async () => {
    const onProgress = vi.fn();
    const request = await captureUpload({ kind: 'shop' }, IMAGE, onProgress);

    request.onUploadProgress({ loaded: 100, total: 400, progress: 0.25 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('sends the text fields and then the file', async () => {
    const fields = {
      clientId: 'upload-1',
      kind: 'work',
      targetId: '2',
      caption: 'Balayage',
    };

    const request = await captureUpload(fields, IMAGE);

    expect([...request.data]).toEqual([
      ...Object.entries(fields),
      ['file', IMAGE],
    ]);
  });

  it('omits an undefined field', async () => {
    const fields = { kind: 'shop', targetId: undefined };

    const request = await captureUpload(fields, IMAGE);

    expect([...request.data.keys()]).toEqual(['kind', 'file']);
  });

  it("passes React Native's file reference to FormData unchanged", async () => {
    const append = vi.spyOn(FormData.prototype, 'append');
    onTestFinished(() => append.mockRestore());
    const file = {
      uri: 'file:///photo.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    };

    await captureUpload({ kind: 'shop' }, file);

    expect(append).toHaveBeenLastCalledWith('file', file);
  });
});

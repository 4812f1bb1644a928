/** Runs the API client on React Native's own FormData and XMLHttpRequest, down to the native module. */
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn() },
}));

// Before axios loads, since it picks its transport then.
globalThis.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createApiClient } = jest.requireActual('@dayline/api-client');

const PHOTO = {
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
};

function captureNativeUpload() {
  const api = createApiClient({
    baseUrl: 'https://dayline.example',
    getToken: () => 'token',
  });
  return new Promise((resolve, reject) => {
    RCTNetworking.sendRequest.mockImplementation(
      (_method, _trackingName, _url, headers, body) =>
        resolve({ headers, body }),
    );
    api.uploadPhoto('1', { kind: 'shop' }, PHOTO).catch(reject);
  });
}

it('hands the file to the native module by its URI', async () => {
  const { body } = await captureNativeUpload();

  expect(body.getParts()).toMatchObject([
    { fieldName: 'kind', string: 'shop' },
    {
      fieldName: 'file',
      uri: PHOTO.uri,
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

it("leaves the Content-Type to the native module, because Android refuses axios's default", async () => {
  const { headers } = await captureNativeUpload();

  expect(headers).toEqual({
    accept: expect.any(String),
    authorization: 'Bearer token',
  });
});

import { ApiError } from '@dayline/core';
import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createShopWithConversation,
  findConversationRow,
  openThread,
  sendText,
} from '@/test/screens/open-messages';
import {
  fillField,
  pressControl,
  pressMenuAction,
  setOnline,
} from '@/test/render-app';

async function openComposer() {
  const { shop, conversation } = createShopWithConversation();
  return { ...(await openThread(shop)), conversation };
}

function listSentMessages(conversation) {
  return conversation.messages.filter(
    ({ senderSide }) => senderSide === 'shop',
  );
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('text', () => {
  it('moves from the composer to the thread while it is being sent', async () => {
    const { conversation } = await openComposer();
    const receiveMessage = jest
      .spyOn(conversation, 'receiveMessage')
      .mockReturnValueOnce(undefined);

    await sendText('See you at 3');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(screen.getByText('See you at 3')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await act(async () =>
      conversation.receiveMessage(...receiveMessage.mock.lastCall),
    );
    expect(await screen.findByText('8:00 AM · Sent')).toBeOnTheScreen();
  });

  it('cannot be sent while it is blank', async () => {
    await openComposer();

    await fillField('Message', ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('stays as a draft after leaving the thread', async () => {
    await openComposer();
    await fillField('Message', 'See you at');

    await pressControl('Back');
    await userEvent.press(await findConversationRow());

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'See you at',
    );
  });

  it('is kept whole, with an explanation, when it is over the limit', async () => {
    const text = 'a'.repeat(2001);
    await openComposer();

    await fillField('Message', text);

    expect(
      screen.getByText(/up to 2,000 characters\. Remove 1 character /),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
    expect(getButton('Send')).toBeDisabled();
  });
});

it('disables sending while offline', async () => {
  const { device } = await openComposer();
  await fillField('Message', 'See you at 3');

  await setOnline(device, false);

  expect(getButton('Send')).toBeDisabled();
  expect(getButton('Send a photo')).toBeDisabled();
});

describe('a failed message', () => {
  async function failToSendText() {
    const { conversation } = await openComposer();
    jest.spyOn(conversation, 'receiveMessage').mockImplementationOnce(() => {
      throw new ApiError('internal_error', 'Insert failed');
    });
    await sendText('See you at 3');
    await screen.findByText('Not sent. Something went wrong on our side.');
    return conversation;
  }

  it('is sent on Retry', async () => {
    const conversation = await failToSendText();

    await pressControl('Retry');

    await screen.findByText('8:00 AM · Sent');
    expect(listSentMessages(conversation)).toMatchObject([
      { text: 'See you at 3' },
    ]);
  });

  it('is removed on Delete', async () => {
    await failToSendText();

    await pressControl('Delete');

    expect(screen.queryByText('See you at 3')).toBeNull();
  });

  it('says so when the conversation has just been closed', async () => {
    const { conversation, server } = await openComposer();
    await fillField('Message', 'See you at 3');
    server.pauseRoute('GET /shops/:id/conversations/:id');
    conversation.customerId = null;

    await pressControl('Send');

    expect(
      await screen.findByText('Not sent. This conversation is closed.'),
    ).toBeOnTheScreen();
  });

  it('shows in the list of conversations', async () => {
    await failToSendText();

    await pressControl('Back');

    expect(await screen.findByText('Message not sent')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  async function chooseFromLibrary() {
    await pressControl('Send a photo');
    await pressMenuAction('Choose from library');
  }

  function readSentFiles(conversation) {
    return Promise.all(
      listSentMessages(conversation).map(({ photo }) => photo.file.text()),
    );
  }

  it('sends a photo from the camera', async () => {
    const { conversation } = await openComposer();

    await pressControl('Send a photo');
    await pressMenuAction('Take photo');
    await pressControl('Shutter');
    await pressControl('Use photo');

    await screen.findByText('8:00 AM · Sent');
    expect(await readSentFiles(conversation)).toEqual(['file:///camera.jpg']);
  });

  it('sends the other picked photos when one cannot be read', async () => {
    const { conversation, device } = await openComposer();
    device.photoLibrary.pickPhotos.mockResolvedValue([
      { uri: 'file:///corrupt.jpg' },
      { uri: 'file:///valid.jpg' },
    ]);
    device.photoEncoder.encodePhoto.mockRejectedValueOnce(
      new Error('Decoding failed'),
    );

    await chooseFromLibrary();

    expect(
      await screen.findByText(/Couldn't read that photo/),
    ).toBeOnTheScreen();
    await screen.findByText('8:00 AM · Sent');
    expect(await readSentFiles(conversation)).toEqual(['file:///valid.jpg']);
  });

  it('stores a photo once when Retry follows a lost response', async () => {
    const { conversation, server } = await openComposer();
    server.loseNextResponse('POST /shops/:id/photos');
    await chooseFromLibrary();

    await pressControl('Retry');

    await screen.findByText('8:00 AM · Sent');
    expect(conversation.photos).toHaveLength(1);
    expect(await readSentFiles(conversation)).toEqual(['file:///library.jpg']);
  });
});

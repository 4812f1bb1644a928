import { ApiError, getPhotoUrls, toTimestamp } from '@dayline/core';
import { createId } from './ids';

/** The messages of one booking. Each change is also sent to the app's sockets. */
export class FakeConversation {
  id = createId();
  server;
  booking;
  /** Null closes the conversation. */
  customerId;
  messages = [];
  photos = [];
  readAtBySide = { customer: null, shop: null };

  constructor(server, booking) {
    this.server = server;
    this.booking = booking;
    this.customerId = booking.customerId;
  }

  /** By default the customer sends it, now. */
  addMessage(fields) {
    const lastMessage = this.messages.at(-1);
    const earliestMs = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0;
    const message = {
      id: createId(),
      conversationId: this.id,
      clientId: createId(),
      senderId: this.customerId,
      senderSide: 'customer',
      senderName: null,
      text: '',
      photo: null,
      createdAt: toTimestamp(Math.max(this.server.nowMs, earliestMs)),
      ...fields,
    };
    this.messages.push(message);
    this.server.sockets.sendFrame('message.new', message);
    return message;
  }

  /** By default the app's user sends it. */
  addShopMessage(fields) {
    return this.addMessage({
      senderId: this.server.user.id,
      senderSide: 'shop',
      senderName: 'Maya',
      ...fields,
    });
  }

  addPhoto(fields = {}) {
    const id = createId();
    const photo = {
      id,
      kind: 'message',
      targetId: this.id,
      width: 2048,
      height: 1536,
      ...getPhotoUrls(id),
      ...fields,
    };
    this.photos.push(photo);
    return photo;
  }

  /** Handles the app's `message.send`. */
  receiveMessage({ clientId, text = '', photoId }) {
    const storedMessage = this.messages.find(
      (message) => message.clientId === clientId,
    );
    if (storedMessage) {
      this.server.sockets.sendFrame('message.new', storedMessage);
      return;
    }
    if (this.customerId === null) {
      throw new ApiError(
        'booking_not_allowed',
        `Conversation ${this.id} is closed`,
      );
    }
    const photo = this.photos.find(({ id }) => id === photoId) ?? null;
    this.addShopMessage({ clientId, text, photo });
  }

  markRead(side, readAt = this.messages.at(-1).createdAt) {
    this.readAtBySide[side] = readAt;
    this.server.sockets.sendFrame('message.read', {
      conversationId: this.id,
      userId: side === 'shop' ? this.server.user.id : this.customerId,
      side,
      readAt,
    });
  }

  countUnreadMessages() {
    return this.messages.filter(
      ({ senderSide, createdAt }) =>
        senderSide === 'customer' && createdAt > (this.readAtBySide.shop ?? ''),
    ).length;
  }

  toResponse() {
    const { id, booking, customerId, messages } = this;
    const { customerName, serviceName, staffName, startAt, status } = booking;
    return {
      id,
      shopId: booking.shopId,
      bookingId: booking.id,
      customerId,
      booking: { customerName, serviceName, staffName, startAt, status },
      lastMessage: messages.at(-1) ?? null,
      unreadCount: this.countUnreadMessages(),
    };
  }
}

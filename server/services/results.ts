export const CALENDAR_CONTENT_TYPE = 'text/calendar';

/** The result of a create. It is answered with 201, or 200 when its `clientId` repeats. */
export class Creation<Entity> {
  readonly entity: Entity;
  readonly isRepeat: boolean;

  constructor(entity: Entity, { isRepeat } = { isRepeat: false }) {
    this.entity = entity;
    this.isRepeat = isRepeat;
  }
}

/** A result that is sent as bytes, not as JSON. */
export class FileContent {
  readonly content: Buffer;
  readonly contentType: string;
  readonly cacheControl: string;

  constructor({ content, contentType, cacheControl }: FileContent) {
    this.content = content;
    this.contentType = contentType;
    this.cacheControl = cacheControl;
  }
}

/** A private file that is rendered only for a client that does not have its `version`. */
export class ConditionalFile {
  readonly version: string;
  readonly contentType: string;
  readonly render: () => string;

  constructor({ version, contentType, render }: ConditionalFile) {
    this.version = version;
    this.contentType = contentType;
    this.render = render;
  }
}

/** A result that is sent as a download, while its text is still being produced. */
export class FileStream {
  readonly chunks: AsyncIterable<string>;
  readonly fileName: string;

  constructor({ chunks, fileName }: FileStream) {
    this.chunks = chunks;
    this.fileName = fileName;
  }
}

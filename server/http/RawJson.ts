import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';
import type { FastifyReply } from 'fastify';

const deflate = promisify(deflateRaw);

/** Below this, compressing costs more than it saves. */
const WORTH_COMPRESSING = 1024;
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255]);

/** Part of a reply. It is encoded and compressed once, however many replies share it. */
export class Piece {
  readonly bytes: Buffer;
  private deflated: Promise<Buffer> | undefined;

  constructor(text: string) {
    this.bytes = Buffer.from(text);
  }

  /** Deflate blocks that end on a byte and refer to nothing before them, so that pieces can be joined. */
  deflate(): Promise<Buffer> | Buffer {
    if (this.bytes.length < WORTH_COMPRESSING) return storedBlock(this.bytes, false);
    return (this.deflated ??= deflate(this.bytes, { finishFlush: constants.Z_SYNC_FLUSH }));
  }
}

/** RFC 1951, section 3.2.4. */
function storedBlock(bytes: Buffer, isLast: boolean): Buffer {
  const header = Buffer.from([Number(isLast), 0, 0, 0, 0]);
  header.writeUInt16LE(bytes.length, 1);
  header.writeUInt16LE(~bytes.length & 0xffff, 3);
  return Buffer.concat([header, bytes]);
}

const sizeOf = (buffers: Buffer[]) => buffers.reduce((size, { length }) => size + length, 0);

async function gzip(pieces: Piece[]): Promise<Buffer[]> {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(pieces.reduce((crc, { bytes }) => crc32(bytes, crc), 0));
  trailer.writeUInt32LE(sizeOf(pieces.map(({ bytes }) => bytes)), 4);
  const blocks = await Promise.all(pieces.map((piece) => piece.deflate()));
  return [GZIP_HEADER, ...blocks, storedBlock(Buffer.alloc(0), true), trailer];
}

export type Part = string | Piece;

/** A reply that is already serialised. */
export class RawJson {
  private readonly parts: Part[];

  constructor(...parts: Part[]) {
    this.parts = parts;
  }

  /** For a socket. */
  join(): string | Buffer {
    if (this.parts.every((part) => typeof part === 'string')) return this.parts.join('');
    return Buffer.concat(this.pieces().map(({ bytes }) => bytes));
  }

  /** Compressed where the caller accepts that. Shared pieces go to the socket without being copied. */
  async send(reply: FastifyReply): Promise<void> {
    const pieces = this.pieces();
    let buffers = pieces.map(({ bytes }) => bytes);
    const acceptsGzip = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/.test(
      reply.request.headers['accept-encoding'] ?? '',
    );
    if (acceptsGzip && sizeOf(buffers) >= WORTH_COMPRESSING) {
      buffers = await gzip(pieces);
      reply.header('content-encoding', 'gzip');
    }
    reply.type('application/json; charset=utf-8').header('content-length', sizeOf(buffers)).hijack();
    const response = reply.raw.writeHead(reply.statusCode, reply.getHeaders() as Record<string, string>);
    response.cork();
    for (const buffer of buffers) response.write(buffer);
    response.end();
  }

  private pieces(): Piece[] {
    return this.parts.map((part) => (typeof part === 'string' ? new Piece(part) : part));
  }
}

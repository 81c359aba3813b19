import { randomUUID } from 'node:crypto';
import { pdf, uploadForm } from '../../../support/client';
import { SECRET } from '../world';

const E = '/api/events/:eventId';

async function sentAttachment({ owner, path }) {
  const { fileId } = await owner.post(`${path}/attachments`, uploadForm(`${SECRET}.pdf`, pdf(SECRET)));
  await owner.post(`${path}/messages`, { clientMsgId: randomUUID(), text: SECRET, attachmentFileId: fileId });
  return fileId;
}

export const rows = [
  { route: `GET ${E}/messages`, request: async (world) => void (await sentAttachment(world)) },
  {
    route: `POST ${E}/messages`,
    request: async (world) => ({
      body: { clientMsgId: randomUUID(), text: 'Hello', attachmentFileId: await sentAttachment(world) },
    }),
    foreign: 400,
  },
  { route: `POST ${E}/attachments`, request: () => ({ body: uploadForm('plan.pdf', pdf()) }) },
  {
    route: `GET ${E}/attachments/:fileId/link`,
    request: async (world) => ({ params: { fileId: await sentAttachment(world) } }),
  },
  { route: `GET ${E}/chat` },
  { route: `PUT ${E}/chat/read`, request: () => ({ body: { seq: 1 } }) },
  { route: `POST ${E}/chat/user-sig` },
].map((row) => ({ ...row, needs: 'chat' }));

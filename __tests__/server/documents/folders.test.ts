import { LIMITS } from '../../../utils/model/limits';
import { eventually } from '../../support/client';
import { serverForTests } from '../../support/server';
import { eventWithDocuments, onDisk } from './support';

const server = serverForTests();
let gala;
beforeEach(async () => {
  gala = await eventWithDocuments(server);
});

const names = async (kind, person = gala.owner) =>
  (await person.get(`${gala.path}/${kind}`)).map(({ name }) => name).sort();

const move = ({ id, updatedAt }, parentId) =>
  gala.owner.send('PATCH', `${gala.path}/folders/${id}`, { parentId, updatedAt });

/** Folders inside one another, outermost first. */
async function nest(depth) {
  const folders = [];
  while (folders.length < depth)
    folders.push(await gala.addFolder(`Level ${folders.length + 1}`, folders.at(-1)?.id));
  return folders;
}

test('a folder moves anywhere but into itself', async () => {
  const [outer, middle, inner] = await nest(3);
  for (const target of [outer, middle, inner]) {
    expect((await move(outer, target.id)).body.error).toEqual({
      code: 'invalid',
      field: 'parentId',
      message: 'A folder cannot move into itself',
    });
  }
  expect((await move(inner, null)).body.parentId).toBeNull();
  expect((await move(outer, inner.id)).body.parentId).toBe(inner.id);
});

test('two folders that are moved into each other at once make no loop', async () => {
  const [one, other] = [await gala.addFolder('One'), await gala.addFolder('Other')];
  const replies = await Promise.all([move(one, other.id), move(other, one.id)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('the depth limit holds for a new folder, and for what a moved one carries', async () => {
  const tower = await nest(LIMITS.folderDepth);
  const tooDeep = { status: 400, message: 'Folders can be nested at most 20 deep' };
  expect(
    await gala.owner.send('POST', `${gala.path}/folders`, { name: 'One more', parentId: tower.at(-1).id }),
  ).toMatchObject(tooDeep);

  const [three] = await nest(3);
  expect(await move(three, tower.at(-3).id)).toMatchObject(tooDeep);
  expect(await move(three, tower.at(-4).id)).toMatchObject({ status: 200 });
});

test('deleting a folder takes what is in it, files too, and nothing else', async () => {
  const [outer, middle, inner] = await nest(3);
  const kept = await gala.upload({ folderId: outer.id }, 'Kept.pdf');
  await gala.upload({ folderId: middle.id });
  await gala.upload({ folderId: inner.id });
  expect(onDisk(server, 'files')).toHaveLength(3);

  await gala.owner.delete(`${gala.path}/folders/${middle.id}`);
  expect(await names('folders')).toEqual(['Level 1']);
  expect(await names('documents')).toEqual(['Kept.pdf']);
  await eventually(() => expect(onDisk(server, 'files')).toEqual([kept.fileId]));
});

test('an editor cannot delete a folder that holds a document hidden from them', async () => {
  const editor = await gala.addMember('Eddie', 'team', { perms: { documents: 'edit' } });
  const [outer, inner] = await nest(2);
  await gala.upload({ folderId: inner.id, visibleRoles: [] }, 'Contract.pdf');
  expect(await editor.send('DELETE', `${gala.path}/folders/${outer.id}`)).toMatchObject({
    code: 'not_allowed',
  });
  expect(await names('documents')).toEqual(['Contract.pdf']);
});

test('a reader sees only the folders that lead to something of theirs', async () => {
  const client = await gala.addMember('Cleo', 'client');
  const [, inner] = await nest(2);
  const contracts = await gala.addFolder('Contracts');
  await gala.upload({ folderId: contracts.id });
  const menu = await gala.upload({ folderId: inner.id, visibleRoles: ['client'] }, 'Menu.pdf');
  expect(await names('folders', client)).toEqual(['Level 1', 'Level 2']);

  await gala.owner.patch(`${gala.path}/documents/${menu.id}`, {
    folderId: contracts.id,
    updatedAt: menu.updatedAt,
  });
  expect(await names('folders', client)).toEqual(['Contracts']);
  expect(await names('documents', client)).toEqual(['Menu.pdf']);
});

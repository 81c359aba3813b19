import { newEvent } from '../support/client';
import { button, expect, heading, openSection, sections, test } from './fixtures';

test('the sidebar keeps the focus, and no section is in the history twice', async ({ server, device }) => {
  const { owner } = await newEvent(server.url);
  const page = await device(owner);
  await button(page, /Spring Gala/).click();
  for (const name of ['Contacts', 'Tasks', 'Venues', 'People', 'Tasks']) {
    await openSection(page, name);
    await expect(page).toHaveURL(new RegExp(`/${name.toLowerCase()}$`));
    await expect(page).toHaveTitle(new RegExp(`^${name} · Spring Gala`));
    await expect(button(await sections(page), new RegExp(`^${name}`))).toBeFocused();
  }
  for (const title of ['Contacts', 'Timeline']) {
    await page.goBack();
    await expect(heading(page, title)).toBeVisible();
  }
  await page.goForward();
  await expect(heading(page, 'Contacts')).toBeVisible();
  await openSection(page, 'Chat');
  await page.goBack();
  await expect(heading(page, 'Contacts')).toBeVisible();
  await button(page, 'All events').click();
  await expect(heading(page, 'Events')).toBeVisible();
});

test('a section keeps its place and stays current behind another, out of reach', async ({
  server,
  device,
}) => {
  const { owner, event, path, addMember, setMember } = await newEvent(server.url);
  const ben = await addMember('Ben');
  const [florist] = await Promise.all(
    ['Flora Florist', 'Flo Driver', 'Carl Caterer'].map((name) => owner.post(`${path}/contacts`, { name })),
  );
  const page = await device(ben, `/events/${event.id}/contacts`);
  const search = page.getByLabel(/^Search/).first();
  await search.fill('Flo');
  await openSection(page, 'Tasks');
  await expect(page.getByText('Flora Florist')).toBeHidden();
  await search.evaluate((input) => input.focus());
  await expect(search).not.toBeFocused();

  await owner.patch(`${path}/contacts/${florist.id}`, { visibleRoles: [], updatedAt: florist.updatedAt });
  await expect(page.getByText('Flora Florist')).toHaveCount(0);
  await openSection(page, 'Contacts');
  await expect(search).toHaveValue('Flo');
  await expect(page.getByText('Flo Driver')).toBeVisible();

  await openSection(page, 'Tasks');
  await setMember(ben, { perms: { contacts: 'none' } });
  await expect(page.getByText('Flo Driver')).toHaveCount(0);
});

test('the chat is not read while it is drawn behind another section', async ({ server, device }) => {
  const { owner, event, path, addMember } = await newEvent(server.url);
  const page = await device(await addMember('Ben'), `/events/${event.id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await openSection(page, 'Tasks');
  const chat = button(await sections(page), /^Chat/);
  for (const count of [1, 2]) {
    await owner.post(`${path}/messages`, { clientMsgId: `m${count}`, text: `Truck ${count} is here` });
    await expect(page.getByText(`Truck ${count} is here`)).toBeAttached();
    await expect(chat).toHaveText(`Chat${count}`);
  }
  await chat.click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await expect(chat).toHaveText('Chat');
});

test('the timeline and the chat are at their latest when they come back to the front', async ({
  server,
  device,
}) => {
  const { owner, event, path, addMember } = await newEvent(server.url);
  const at = (minutes) => new Date(Date.parse('2031-06-11T08:00:00Z') + minutes * 60_000).toISOString();
  const cues = Array.from({ length: 120 }, (_, n) => ({ title: `Cue ${n}.`, startsAt: at(5 * n) }));
  await owner.post(`${path}/moments/batch`, { create: cues });
  const page = await device(await addMember('Ben'), `/events/${event.id}/chat`);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.clock.setFixedTime(at(101));
  await openSection(page, 'Timeline');
  const row = (n) => button(page, new RegExp(`^\\d\\d:\\d\\d Cue ${n}\\.`));
  await expect(row(20)).toBeInViewport();

  await openSection(page, 'Tasks');
  for (let n = 1; n <= 40; n++)
    await owner.post(`${path}/messages`, { clientMsgId: `m${n}`, text: `Note ${n}.` });
  await page.clock.setFixedTime(at(401));
  await page.clock.runFor('01:00');
  await openSection(page, 'Timeline');
  for (const n of [79, 80, 84]) await expect(row(n)).toBeInViewport();
  await openSection(page, 'Chat');
  await expect(page.getByText('Note 40.')).toBeInViewport();
  await expect(button(await sections(page), /^Chat/)).toHaveText('Chat');
});

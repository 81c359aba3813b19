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

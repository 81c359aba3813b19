import { execFileSync } from 'node:child_process';
import { GALA, newEvent } from '../support/client';
import { button, expect, inspect, test } from './fixtures';

const HOSTILE = '<img src=x onerror=alert(1)> & "Q&A" </table>';

/** What the print dialog was given. */
async function printed(page) {
  await page.evaluate(() => document.querySelector('iframe')?.remove());
  await button(page, 'Print').click();
  return page.locator('iframe').getAttribute('srcdoc');
}

test("a three-day book prints offline on A4 and Letter, and one person's holds only theirs", async ({
  server,
  device,
}) => {
  const { owner, event, path, addMember } = await newEvent(server.url, { name: 'Spring <b>Gala</b>' });
  const florist = await addMember('Flo Rist', 'supplier');
  const venue = await owner.post(`${path}/venues`, {
    name: 'Orangery',
    address: '1 Allée des Tilleuls, 78000 Versailles',
    note: 'Trucks use the north gate',
  });
  await owner.post(`${path}/contacts`, {
    name: 'Camille Roux',
    company: 'Roux Traiteur',
    category: 'Catering',
    phone: '+33612345678',
    email: 'camille@example.com',
  });
  await owner.post(`${path}/contacts`, { name: 'MARKER contact', visibleRoles: [] });
  await owner.post(`${path}/tasks`, {
    title: 'Water the arch',
    dueAt: '2031-06-12T14:00:00.000Z',
    assigneeIds: [florist.id],
  });
  await owner.post(`${path}/tasks`, { title: 'MARKER task' });
  const minute = (index) =>
    Date.parse(GALA.startAt) + (Math.floor(index / 100) * 1440 + 540 + (index % 100) * 10) * 60_000;
  const create = Array.from({ length: 300 }, (_, index) => ({
    title: [`Cue ${index}`, HOSTILE, 'MARKER moment'][index < 3 ? index : 0],
    startsAt: new Date(minute(index)).toISOString(),
    endsAt: index % 3 ? new Date(minute(index) + 600_000).toISOString() : null,
    venueId: index % 2 ? venue.id : null,
    isKey: index % 17 === 0,
    note: index % 11 === 0 ? 'House lights to half.\nStand by on channel 2.' : null,
    assigneeIds: index % 5 ? [] : [florist.id],
    ...(index === 2 && { visibleRoles: ['team'] }),
  }));
  await owner.post(`${path}/moments/batch`, { create });

  const page = await device(owner, `/events/${event.id}/book/print`);
  await inspect(page, 'print');
  await page.context().setOffline(true);
  const whole = await printed(page);
  const paper = await page.context().newPage();
  await paper.setContent(whole);
  await expect(paper.locator('img')).toHaveCount(0);
  for (const format of ['A4', 'Letter']) {
    const input = await paper.pdf({
      format,
      path: process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/call-sheet-${format}.pdf`,
    });
    const pages = execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' })
      .split('\f')
      .slice(0, -1);
    for (const words of [
      'Spring <b>Gala</b>',
      '<img src=x onerror=alert(1)>',
      'Friday 13 June',
      'Cue 299',
      'MARKER moment',
      '+33',
      'Water the arch',
    ]) {
      expect(pages.join('')).toContain(words);
    }
    for (const sheet of pages) expect(sheet).toMatch(/Current at \d+ \w+ \d{4}, \d\d:\d\d/);
  }

  await button(page, /^Whose book/).click();
  await button(page, /^Flo Rist/).click();
  const theirs = await printed(page);
  expect(theirs).toContain('For Flo Rist (Supplier)');
  expect(theirs).toContain('Cue 299');
  expect(theirs).not.toContain('MARKER');
});

import { expect, launch } from './fixtures.js';
import { linkDevices, openFromSettings, test } from './syncServer.js';

const leftHanded = (page) => page.getByRole('switch', { name: /Left-handed/ });

async function confirm(page, action, answer) {
  await page.getByRole('button', { name: action }).click();
  await page.getByRole('dialog').getByRole('button', { name: answer }).click();
}

test('linked devices share a setting, until one unlinks', async ({ page: phone, server }) => {
  const tablet = await server.newDevice();
  await launch(phone);
  await phone.getByRole('button', { name: 'Settings' }).click();
  await leftHanded(phone).click();
  expect(server.calls).toEqual([]);

  await linkDevices(phone, tablet);
  await expect(phone.getByTestId('link-code')).toBeHidden();
  await tablet.getByRole('button', { name: 'Sync now' }).click();
  await confirm(tablet, 'Unlink this device', 'Unlink');
  await expect(tablet.getByTestId('sync-status')).toBeHidden();
  await tablet.getByTestId('devices').getByRole('button', { name: 'Back' }).click();
  await expect(leftHanded(tablet)).toBeChecked();
  await phone.getByRole('button', { name: 'Sync now' }).click();
  await expect(phone.getByTestId('sync-status')).toContainText('No other device');
});

test('deleting the data stops every device of the group', async ({ page: phone, server }) => {
  const tablet = await server.newDevice();
  await linkDevices(phone, tablet);
  await confirm(phone, 'Delete my data', 'Delete');
  await expect(phone.getByTestId('toast')).toContainText('deleted');
  await tablet.getByRole('button', { name: 'Sync now' }).click();
  await expect(tablet.getByTestId('toast')).toContainText('syncing and the game center are off');
});

test('a bad code or a missing server is explained, and the code stays in the field', async ({ page, server }) => {
  await openFromSettings(page, 'Linked devices');
  const field = page.getByLabel('Code from your other device');
  async function expectProblem(code, words) {
    await field.fill(code);
    await page.getByRole('button', { name: 'Link this device' }).click();
    await expect(page.getByTestId('code-problem')).toContainText(words);
    await expect(field).toHaveValue(code);
  }
  await expectProblem('ABC', '10 characters long');
  await expectProblem('ABCDE-12345', 'wrong, used or out of date');
  await server.stop();
  await expectProblem('ABCDE-12345', 'can’t be reached');
  await expect(page.getByTestId('sync-status')).toBeHidden();
});

test('two tabs keep each other’s changes', async ({ page, context }) => {
  const tab = await context.newPage();
  for (const each of [page, tab]) {
    await launch(each);
    await each.getByRole('button', { name: 'Settings' }).click();
  }
  await leftHanded(tab).click();
  await expect(leftHanded(page)).toBeChecked();
});

import { chooseFromSheet, openSpeciesList, openTab, pressButton, swipeLeft } from '../support/actions';
import { getButton, getFindRows, getHeading, getPins } from '../support/locators';
import { openHome, restartApp } from '../support/previewState';
import { holdRequests, rejectRequests } from '../support/routes';
import { createCatalogSeed, createSoundSeed, HERON, ROBIN } from '../support/seeds';
import { test } from './captureFixture';
import { createSampleFinds, createUnidentifiedSeeds } from '../support/sampleFinds';

test('empty map and finds', async ({ page, capture }) => {
  await openHome(page);
  await openTab(page, 'Map');
  await capture('map-empty', 'Nothing on your map');
  await openTab(page, 'Finds');
  await capture('finds-empty', 'No finds yet');
});

test('home and map', async ({ page, capture }) => {
  await openHome(page, await createSampleFinds());
  await capture('home', 'Recent finds');
  await openTab(page, 'Map');
  await capture('map-pins', getPins(page));
  await pressButton(page, `${HERON} pin, Sound`);
  await capture('map-card', getButton(page, 'Play'));
  await pressButton(page, '3 finds');
  await capture('map-cluster-sheet', getButton(page, 'Zoom to these finds'));
});

test('finds list', async ({ page, capture }) => {
  await openHome(page, await createSampleFinds());
  await openTab(page, 'Finds');
  await capture('finds', getFindRows(page));
  await swipeLeft(page, getFindRows(page, ROBIN));
  await capture('finds-swiped', getFindRows(page));
  await page.getByTestId('swipe-delete').first().click();
  await capture('finds-delete-sheet', 'Delete this find?');
  await chooseFromSheet(page, 'Cancel');
  await pressButton(page, 'Export finds');
  await capture('finds-export-sheet', 'Spreadsheet');
  await chooseFromSheet(page, 'Cancel');
  await page.getByRole('checkbox', { name: 'Photo' }).click();
  await capture('finds-filtered', getFindRows(page));
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('zebra');
  await capture('finds-no-match', 'Nothing matches');
});

test('species and practice', async ({ page, capture }) => {
  await openHome(page, await createSampleFinds());
  await openTab(page, 'Finds');
  await openSpeciesList(page);
  await capture('finds-species', 'Practise calls');
  await pressButton(page, /^Common Blackbird, 1 find/);
  await capture('finds-species-finds', getFindRows(page));
  await pressButton(page, 'Back');
  await pressButton(page, 'Practise calls');
  await capture('practice-question', 'Call 1 of 4');
  // One of the four recordings is the robin.
  const capturedStates = new Set<string>();
  for (let questionIndex = 0; questionIndex < 4; questionIndex++) {
    await page.getByRole('radio', { name: ROBIN }).click();
    const verdict = await page.getByRole('alert').innerText();
    const stateName = verdict.includes('right') ? 'practice-correct' : 'practice-missed';
    if (!capturedStates.has(stateName)) await capture(stateName, verdict);
    capturedStates.add(stateName);
    await pressButton(page, 'Next');
  }
  await capture('practice-score', 'Another round');
});

test('pending and failed finds', async ({ page, context, capture }) => {
  await rejectRequests(page, 'identifySound', 429, 'rate_limited');
  await openHome(page, [...(await createUnidentifiedSeeds()), await createCatalogSeed({ [HERON]: 0.37 })]);
  await context.setOffline(true);
  await capture('home-offline', 'Will identify when online');
  await openTab(page, 'Finds');
  await capture('finds-pending-failed', getFindRows(page));
  await getFindRows(page, 'Waiting to identify').click();
  await capture('detail-pending', 'When and where');
  await pressButton(page, 'Back');
  await getFindRows(page, 'No animal recognised').click();
  await capture('detail-failed', 'When and where');
  await pressButton(page, 'Edit species');
  await capture('edit-species-prompt', 'Know what it was?');
  await page.getByRole('searchbox').fill('owl');
  await capture('edit-species-offline', 'Search isn’t available');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openSpeciesList(page);
  await pressButton(page, 'Practise calls');
  await capture('practice-too-few', 'Record a few more');
});

test('detail and edit species', async ({ page, capture }) => {
  await openHome(page, await createSampleFinds());
  await openTab(page, 'Finds');
  await getFindRows(page, 'Red Fox').click();
  await capture('detail-photo', 'Key facts');
  await pressButton(page, 'Back');
  await getFindRows(page, HERON).click();
  await capture('detail-sound', 'Key facts');
  await capture('detail-sound-location', 'When and where', { scroll: 'start' });
  await pressButton(page, 'Move pin');
  await capture('detail-move-pin', 'Remove pin');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit species');
  await capture('edit-species', 'Suggestions');
  await page.getByRole('searchbox').fill('qqq');
  await capture('edit-species-no-match', 'No species found');
  await page.getByRole('searchbox').fill('heron');
  await capture('edit-species-results', getButton(page, /^Grey Heron, /));
  await pressButton(page, /^Grey Heron, /);
  await capture('detail-own-choice', 'Your choice', { scroll: 'end' });
});

test('chat', async ({ page, context, capture }) => {
  await openHome(page, [await createCatalogSeed({ [HERON]: 0.82 })]);
  await getFindRows(page).click();
  await pressButton(page, 'Ask AI');
  await capture('chat-empty', 'Ask anything');
  await pressButton(page, 'Diet');
  await page.getByRole('textbox', { name: 'Ask about this animal' }).fill('How big is it?');
  await pressButton(page, 'Send');
  await capture('chat-conversation', page.getByTestId('assistant-message').nth(1));
  await rejectRequests(page, 'chat', 500, 'internal');
  await pressButton(page, 'Migration');
  await capture('chat-error', 'Not answered');
  await context.setOffline(true);
  await capture('chat-offline', 'needs a connection');
  await context.setOffline(false);
  await holdRequests(page, 'chat');
  await pressButton(page, 'Retry');
  await capture('chat-sending', page.getByRole('progressbar'));
});

test('unreadable records and crash', async ({ page, capture }) => {
  await openHome(page, [await createSoundSeed('robin')]);
  await page.evaluate(async () => {
    const { keyValueStore } = window.fernlark;
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith('identification:'));
    for (const key of [...keys, 'find:damaged']) await keyValueStore.setItem(key, '{');
  });
  await restartApp(page);
  await openTab(page, 'Finds');
  await capture('finds-unreadable', 'couldn’t be read');
  await getFindRows(page).click();
  await capture('detail-unreadable', 'couldn’t be opened');

  // One step, because any render after the change would already remove the button.
  await getButton(page, 'Ask AI').evaluate((button: HTMLElement) => {
    window.fernlark.mediaStore.uri = () => {
      throw new Error('A render fails.');
    };
    button.click();
  });
  await capture('launch-crash', getHeading(page, 'Something went wrong'));
});

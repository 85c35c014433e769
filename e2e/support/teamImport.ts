import type {Page} from '@playwright/test';

const CLUBS = [
  ['River', 'Riverside Youth Sports', 'Austin'],
  ['Prairie', 'Prairie Athletic Club', 'Waco'],
  ['Lake', 'Lakeside Fastpitch', 'Round Rock'],
  ['Iron', 'Iron Range Sports', 'Temple'],
];
const MASCOTS = [
  'Hawks',
  'Owls',
  'Foxes',
  'Storm',
  'Fire',
  'Cranes',
  'Rockets',
  'Bandits',
  'Comets',
  'Hornets',
  'Mustangs',
  'Otters',
];
const DIVISIONS = ['10U', '12 & Under', 'U14', '16u'];

/** Returns a tab-separated registration export with 12 teams in each of four divisions. */
export function createRegistrationExport(): string {
  const rows = MASCOTS.flatMap((mascot, index) =>
    CLUBS.map(([prefix, club, city]) => [
      '6/1/2027',
      DIVISIONS[Math.floor(index / 3)],
      `${prefix} ${mascot}`,
      club,
      city,
      'Active',
    ]),
  );
  const header = [
    'Timestamp',
    'Age Group',
    'Team Name',
    'Club',
    'City',
    'Status',
  ];
  return [header, ...rows].map(cells => cells.join('\t')).join('\n');
}

/** Uses the clipboard, because `fill` inserts a long text line by line. */
async function pasteTeamList(page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByLabel('Team list').click();
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+V');
}

export async function previewTeamList(page: Page, text: string) {
  await pasteTeamList(page, text);
  await page.getByRole('button', {name: 'Preview'}).click();
}

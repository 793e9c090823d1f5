import { purge } from '@/domain/records';
import { goal, habit, list, pro, rule, session, settings, task, week } from '@/testing/builders';
import { MemoryStorage } from '@/testing/memoryDisk';
import { Planner } from '@/testing/planner';

import { IMPORT_LIMIT_BYTES, readExport, writeExport } from '../backup/exportFormat';
import { mergeImport } from '../backup/mergeImport';

const TODAY = '2026-12-09';
const now = () => Date.parse(`${TODAY}T12:00:00Z`);
const ignore = () => undefined;
const read = (contents) => readExport(Buffer.from(contents), ignore);
const file = (sections) =>
  JSON.stringify({ format: 1, lists: [], tasks: [], repeatRules: [], habits: [], goals: [], ...sections });

const gym = rule('Gym', [3], TODAY);
const everything = [
  list('Café'),
  task('牛乳 "x" \\', TODAY),
  gym,
  habit('H'),
  goal('G', 2026),
  settings({ weekStart: 7 }),
  week('2026-12-07'),
  purge(session(gym, TODAY)),
];
const whole = writeExport([...everything, pro()]);

test.each([
  ['as written', whole],
  ['with a byte-order mark', `\ufeff${whole}`],
  ['indented, with Windows line ends', JSON.stringify(JSON.parse(whole), null, 4).replaceAll('\n', '\r\n')],
])('an export comes back whole %s, less the purchase', async (_form, text) => {
  expect(await read(text)).toEqual(everything);
});

test.each([
  ['empty', ' \n'],
  ['broken', whole.slice(0, -20)],
  ['foreign', 'date,text\n2026-12-09,Milk'],
  ['foreign', '{"todos":[]}'],
  ['foreign', '[]'],
  ['broken', `// My planner\n${whole}`],
  ['newer', '{"format":2}'],
  ['notUtf8', Buffer.from(`\ufeff${whole}`, 'utf16le')],
  ['notUtf8', Buffer.from(file({ lists: [list('Café')] }), 'latin1')],
])('a file that is %s is refused as such', async (cause, contents) => {
  expect(await read(contents)).toEqual({ cause });
});

test('a file past the limit is refused unread', async () => {
  expect(await readExport(new Uint8Array(IMPORT_LIMIT_BYTES + 1), ignore)).toEqual({ cause: 'tooLarge' });
});

test('a bad top-level field is named', async () => {
  expect(await read(file({ format: '1' }))).toEqual({ cause: 'badField', field: 'format' });
});

test('a bad record is named by section, place and field', async () => {
  const tasks = [task('Fine', TODAY), task('Odd', '09/12/2026')];
  expect(await read(file({ tasks }))).toEqual({ cause: 'badRecord', section: 'tasks', position: 2, field: 'date' });
});

test('a file with only the documented fields imports, and its sessions get no twins', async () => {
  const updatedAt = '2026-12-01T08:00:00Z';
  const repeatRules = [{ id: 'r1', text: 'Gym', listId: 'gone', weekdays: [3, 4], startDate: TODAY, updatedAt }];
  const tasks = [
    { id: 't1', listId: 'gone', text: 'Gym', date: TODAY, status: 'done', ruleId: 'r1', sortOrder: 0, updatedAt },
  ];
  const database = await new MemoryStorage().restart(now);
  await mergeImport(database, await read(file({ repeatRules, tasks })), ignore);
  expect(new Planner(database, now).rows().map(({ date, status }) => [date, status])).toEqual([
    [TODAY, 'done'],
    ['2026-12-10', 'open'],
  ]);
});

test('import keeps the newer version, and does not revive a later delete', async () => {
  const [edited, deleted] = [task('Old', TODAY), task('Deleted', TODAY)];
  const database = await new MemoryStorage().restart(now);
  database.edit([
    { ...edited, text: 'New' },
    { ...deleted, deletedAt: deleted.updatedAt },
  ]);
  expect(await mergeImport(database, [edited, deleted, task('Added', TODAY)], ignore)).toBe(1);
  expect(new Planner(database, now).brief()).toEqual(['9 Added', '9 New']);
});

import { createAutosave } from './autosave';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

function start() {
  const disk = { written: [], failure: null, state: null };
  async function write({ text }) {
    await new Promise((resolve) => setTimeout(resolve, 50));
    if (!disk.failure) disk.written.push(text);
    return disk.failure;
  }
  return { disk, autosave: createAutosave({ text: '' }, write, (state) => (disk.state = state)) };
}

test('nothing is written until something changes', async () => {
  const { disk, autosave } = start();
  expect(await autosave.flush()).toBe(true);
  expect(disk.written).toEqual([]);
});

test('typing that never pauses is still saved as it goes', async () => {
  const { disk, autosave } = start();
  for (let count = 1; count <= 20; count++) {
    autosave.change({ text: 'a'.repeat(count) });
    await wait(100);
    expect(count - (disk.written.at(-1) ?? '').length).toBeLessThan(5);
  }
  expect(disk.written.length).toBeLessThan(10);
});

test('a change during a write is not taken for saved', async () => {
  const { disk, autosave } = start();
  autosave.change({ text: 'one' });
  void autosave.flush();
  await wait(10);
  autosave.change({ text: 'two' });
  await wait(50);
  expect(disk).toMatchObject({ written: ['one'], state: { unsaved: true } });
  await wait(1000);
  expect(disk).toMatchObject({ written: ['one', 'two'], state: { unsaved: false } });
});

test('a failed write is reported and tried again', async () => {
  const { disk, autosave } = start();
  disk.failure = 'The disk is full.';
  autosave.change({ text: 'kept' });
  await wait(10_000);
  expect(disk.state).toEqual({ unsaved: true, failure: 'The disk is full.' });
  disk.failure = null;
  await wait(10_000);
  expect(disk).toMatchObject({ written: ['kept'], state: { unsaved: false, failure: null } });
});

test('nothing is written during a pause, so a deleted entry cannot come back', async () => {
  const { disk, autosave } = start();
  autosave.change({ text: 'late' });
  await autosave.pause();
  await wait(10_000);
  expect(disk.written).toEqual([]);
  void autosave.resume();
  await wait(100);
  expect(disk.written).toEqual(['late']);
});

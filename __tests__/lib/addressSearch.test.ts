import { createAddressSearch } from '../../lib/places/addressSearch';

beforeAll(() => jest.useFakeTimers());

function searching() {
  const answers = {};
  const states = [];
  const lookup = (address) => new Promise((resolve) => (answers[address] = () => resolve([address])));
  return { answers, states, search: createAddressSearch(lookup, (state) => states.push(state)) };
}

test('only the address at a pause in typing is looked up', async () => {
  const { answers, search } = searching();
  for (const typed of ['Eif', 'Eiff', 'Eiffel']) {
    search.afterPause(typed);
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(Object.keys(answers)).toEqual(['Eiffel']);
});

test('a late reply replaces neither a newer one nor a choice', async () => {
  const { answers, states, search } = searching();
  search.now('old');
  search.now('new');
  answers.new();
  answers.old();
  await jest.advanceTimersByTimeAsync(1000);
  expect(states.at(-1)).toEqual({ step: 'found', matches: ['new'] });

  search.now('dismissed');
  search.cancel();
  answers.dismissed();
  await jest.advanceTimersByTimeAsync(1000);
  expect(states.at(-1)).toEqual({ step: 'idle' });
});

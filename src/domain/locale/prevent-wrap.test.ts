import { preventDateWrap, preventUnitWrap } from './prevent-wrap';

test('joins each number to its unit with a no-break space', () => {
  expect(preventUnitWrap('Pressure 104/74 mmHg · Fluid 2100 ml')).toBe(
    'Pressure 104/74\u00a0mmHg · Fluid 2100\u00a0ml',
  );
});

test('keeps the space between a number and a separator', () => {
  expect(preventUnitWrap('Mood 3/5 · Energy 2/5')).toBe('Mood 3/5 · Energy 2/5');
});

test('joins each month to its day with a no-break space', () => {
  expect(preventDateWrap('Dec 18 – Dec 24')).toBe('Dec\u00a018 – Dec\u00a024');
});

import { incompatibility } from './compatibility';

test.each([
  [['Day', 'Café'], null],
  [['Day', 'café'], 'Column 2 is "café", the recipe needs "Café".'],
  [['Café', 'Day'], 'Column 1 is "Café", the recipe needs "Day".'],
  [['Day', 'Café', 'Note'], 'The table has 3 columns, the recipe needs 2.'],
  [
    ['Day', 'Cafe\u0301'],
    'Column 2 is "Cafe\u0301", the recipe needs "Café". They look alike but differ in their characters.',
  ],
])('for the schema Day, Café the headings %j give %j', (headers, reason) => {
  expect(incompatibility(['Day', 'Café'], headers)).toBe(reason);
});

import { readingNote, separatorEvidence } from './separator';

describe('the decimal separator', () => {
  test.each([
    [['45', '3,20'], ',', '3,20'],
    [['-1.150', '1.234,5'], ',', '1.234,5'],
    [['1.234.567'], ',', '1.234.567'],
    [['0,500'], ',', '0,500'],
    [['19,582', '$4.50'], '.', '$4.50'],
    [['1234.567'], '.', '1234.567'],
  ])('of %j is proven to be %j by %s', (cells, separator, example) => {
    expect(separatorEvidence(cells)).toEqual({ kind: 'proven', separator, example });
  });

  test.each([[['1', '', '20']], [['Lee, Ann', 'St. Ives']], [['01.03.2026']], [['$150,000+']]])(
    'is not needed for %j',
    (cells) => {
      expect(separatorEvidence(cells)).toEqual({ kind: 'unneeded' });
    },
  );

  test('is asked for, with both readings, where every mark could group thousands', () => {
    expect(separatorEvidence(['472', '19,582'])).toMatchObject({
      kind: 'ambiguous',
      question: { readings: { '.': '19582, with the comma grouping thousands', ',': '19 and 582 thousandths' } },
    });
  });

  test('is asked for where values prove both', () => {
    expect(separatorEvidence(['1.5', '2,5'])).toMatchObject({ kind: 'mixed', examples: { '.': '1.5', ',': '2,5' } });
  });

  test('is noted only for a column that could be read both ways', () => {
    const evidence = separatorEvidence(['-1.150']);
    expect(readingNote(evidence, '.')).toContain('The dot in values such as "-1.150" is read as the decimal separator');
    expect(readingNote(evidence, ',')).toContain('is taken to group thousands');
    expect(readingNote(separatorEvidence(['1.5']), '.')).toBeNull();
  });
});

import { betterDelimiter } from './betterDelimiter';
import { openDocument } from './document';

const hint = (text, delimiter) => betterDelimiter(openDocument(text, delimiter));

describe('another delimiter', () => {
  test.each([
    ['semicolons', 'a;b\n1;2\n3;4\n', ',', ';'],
    ['one column of decimal commas', 'v\n1,5\n2\n', ',', ';'],
    ['semicolons between decimal commas', '1,5;2,5\n3,5;4,5\n', ',', ';'],
    ['a statement between balances', 'Old;1,00\nday;shop;sum\n1;A;2,00\n2;B;3,00\nNew;6,00\n', ',', ';'],
    ['Tabs', 'a\tb\n1\t2\n', ',', '\t'],
    ['commas', 'a,b\n1,2\n3,4\n', ';', ','],
    ['quoted values', '"a";"b"\n"x, y";"2"\n', ',', ';'],
    ['quoted values over two lines', '"a\nb";"c"\n"x";"2"\n', ',', ';'],
    ['headings alone', 'a;b;c', ',', ';'],
    ['a table below many titles', `${'Notice\n'.repeat(12)}a;b;c;d\n1;2;3;4\n5;6;7;8\n`, ',', ';'],
    [
      'a table between a title and notes',
      'Output\nin tonnes\nland;mass\nA;1\nB;2\nSource: office\nRounded\n',
      ',',
      ';',
    ],
    ['a table below long comments', `${'# made by a, b and c\n'.repeat(450)}a;b\n1;2\n`, ',', ';'],
    ['rows of uneven width', 'a;b;c;d\n1;2\n1;2;3\n1;2;3;4\n1;2\n1;2;3\n1;2;3;4\n', ',', ';'],
    ['a separator setting', 'sep=;\na\n1\n', ',', ';'],
  ])('is named for %s', (_, text, chosen, better) => {
    expect(hint(text, chosen)?.delimiter).toBe(better);
    expect(hint(text, better)).toBeNull();
  });

  test('is named with the width of the table, not of its titles', () => {
    expect(hint(`${'key;value\n'.repeat(4)}a;b;c;d\n1;2;3;4\n5;6;7;8\n`, ',').message).toBe(
      'The delimiter seems to be Semicolon rather than Comma: it splits the lines into 4 even columns.',
    );
  });

  test.each([
    ['one column of decimal commas', 'price\n1,5\n2,5\n3,5\n', ';'],
    ['such a column without its heading', '1,5\n2,5\n', ';'],
    ['one column of names', 'name\nLee, Ann\nRay, Bob\n', '\t'],
    ['lists inside a column', 'id,tags\n1,a;b;c\n2,d;e;f\n', ','],
    ['a few semicolons in one column', 'note\nfine\nlate; paid\nlate; open\nfine\ngood\nfine\nfine\nnone\n', ','],
    ['Tabs that pad values', 'ref,shop\n"41"\t,Bakery,\n"42"\t,Garage,\n"43"\t,Kiosk,\n', ','],
    ['an empty text', '', ','],
  ])('is not named for %s', (_, text, chosen) => {
    expect(hint(text, chosen)).toBeNull();
  });
});

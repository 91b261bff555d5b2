import { takePaste } from '../../services/csv/intake';
import { checkImport } from './importModel';

const check = (text) => checkImport(takePaste(text), ',', null);

test('too many data rows are refused at Import, whereas too many cleared rows go on to review', () => {
  expect(check(`a,b\n${'x,1\n'.repeat(1001)}`).error).toMatch('1,001 data rows');
  expect(check(`a,b\nx,1\n${',\n'.repeat(1001)}`)).toHaveProperty('progress');
});

test('a refusal that comes from the delimiter offers the better one', () => {
  const line = `${Array(13).fill('1,5,7').join('\t')}\n`;
  expect(check(line.repeat(3))).toMatchObject({
    error: expect.stringMatching('27 columns'),
    hint: { delimiter: '\t' },
  });
});

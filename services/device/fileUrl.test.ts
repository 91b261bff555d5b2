import { isSystemCopy, nameInUrl } from './fileUrl';

test.each([
  ['file:///app/Documents/Inbox/M%C3%A4rz%20A+B&C.csv', 'März A+B&C.csv'],
  ['content://storage/document/primary%3ADownload%2Fbank.csv', 'bank.csv'],
  ['content://mail/attachments/100%.csv?account=2', '100%.csv'],
  ['content://downloads/document/msf%3A1042', 'Opened file'],
])('%s is named %j', (url, name) => {
  expect(nameInUrl(url)).toBe(name);
});

test.each([
  ['file:///var/app/Documents/Inbox/a.csv', true],
  ['file:///private/var/app/Documents/Inbox/a.csv', true],
  ['file:///var/cloud/Documents/Inbox/a.csv', false],
  ['file:///var/app/Documents/Inbox/../SQLite/rowloupe.db', false],
  ['file:///var/app/Documents/Inbox/..%2FSQLite%2Frowloupe.db', false],
  ['content://storage/document/a.csv', false],
])('%s may be removed after reading: %s', (url, removable) => {
  expect(isSystemCopy(url, ['file:///var/app/Documents/Inbox/'])).toBe(removable);
});

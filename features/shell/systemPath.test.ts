import { redirectSystemPath } from './systemPath';

test.each([
  ['content://mail/1', true, '/'],
  ['file:///Inbox/a.csv', false, null],
  ['rowloupe://settings', false, 'rowloupe://settings'],
])('%s, at launch: %s, leads to %j', (path, initial, route) => {
  expect(redirectSystemPath({ path, initial })).toBe(route);
});

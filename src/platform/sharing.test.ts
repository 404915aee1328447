import FileShare from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

function getShareOptions() {
  return jest.mocked(FileShare.open).mock.lastCall?.[0];
}

it('encodes non-ASCII content as UTF-8', async () => {
  await sharing.shareFile({fileName: 'roster.csv', mimeType: 'text/csv', content: 'José 🏀'});

  expect(getShareOptions()?.urls).toEqual(['data:text/csv;base64,Sm9zw6kg8J+PgA==']);
});

it('replaces slashes in the file name', async () => {
  await sharing.shareFile({fileName: 'Varsity 26/27.csv', mimeType: 'text/csv', content: 'a'});

  expect(getShareOptions()?.filenames).toEqual(['Varsity 26-27.csv']);
});

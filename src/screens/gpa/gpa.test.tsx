import {screen, userEvent} from '@testing-library/react-native';
import {createCourse, NOW} from '../../../test/factories';
import {receiveChange} from '../../../test/receiveChange';
import {renderApp} from '../../../test/renderApp';
import {openTab, pressButton, pressButtons} from '../../../test/userActions';
import type {RecordChange} from '../../models/records';

const BIOLOGY: RecordChange = {
  type: 'courses',
  id: '01900000-0000-7000-8000-000000000001',
  data: createCourse({name: 'Biology'}),
};
const FALL_RESULT: RecordChange = {
  type: 'gpaResults',
  id: '01900000-0000-7000-8000-000000000002',
  data: {termName: 'Fall', savedAt: NOW, courses: [createCourse({name: 'Algebra', grade: 'B'})]},
};

async function openCalculator(records: RecordChange[] = []) {
  const app = await renderApp({records});
  await openTab('Goals');
  await pressButton(/GPA calculator/);
  return {
    ...app,
    listCourseNames: async () =>
      (await app.readStoredRecords()).list('courses').map(course => course.name),
  };
}

it('shows a dash without courses', async () => {
  await openCalculator();

  expect(screen.getByLabelText('Unweighted: —')).toBeVisible();
});

it('updates the GPA while a course is being edited', async () => {
  await openCalculator([BIOLOGY]);
  await pressButton(/Biology/);

  await userEvent.press(screen.getByRole('radio', {name: 'Honors'}));

  expect(screen.getByLabelText('Weighted: 4.50')).toBeVisible();
});

it('refuses credits out of range beside the field', async () => {
  await openCalculator([BIOLOGY]);
  await pressButton(/Biology/);

  await userEvent.paste(screen.getByLabelText('Credits'), '3');
  await pressButton('Save course');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.25 to 2.');
});

it('restores a deleted course on Undo', async () => {
  const app = await openCalculator([BIOLOGY]);
  await pressButton(/Biology/);
  await pressButton('Delete course');

  await pressButton('Undo');

  expect(await app.listCourseNames()).toEqual(['Biology']);
});

it('restores a deleted course at its position', async () => {
  const id = '01900000-0000-7000-8000-000000000003';
  const app = await openCalculator([
    BIOLOGY,
    {type: 'courses', id, data: createCourse({name: 'Art', order: 1})},
  ]);

  await pressButtons(/Biology/, 'Delete course', 'Undo');

  expect((await app.readStoredRecords()).get('courses', BIOLOGY.id)).toEqual(BIOLOGY.data);
});

it('restores a course on Undo that another phone had deleted first', async () => {
  const app = await openCalculator([BIOLOGY]);
  await pressButton(/Biology/);
  await receiveChange(app, {type: 'courses', id: BIOLOGY.id, data: null});

  await pressButtons('Delete course', 'Undo');

  expect(await app.listCourseNames()).toEqual(['Biology']);
});

it('saves the courses under a term name', async () => {
  const app = await openCalculator([BIOLOGY]);

  await userEvent.paste(screen.getByLabelText('Term name'), 'Spring');
  await pressButton('Save result');

  expect((await app.readStoredRecords()).list('gpaResults')).toMatchObject([
    {termName: 'Spring', courses: [BIOLOGY.data]},
  ]);
});

it('updates a result of the same name after asking', async () => {
  const app = await openCalculator([BIOLOGY, FALL_RESULT]);

  await userEvent.paste(screen.getByLabelText('Term name'), 'fall');
  await pressButton('Save result');
  await pressButton('Update');

  expect((await app.readStoredRecords()).list('gpaResults')).toMatchObject([
    {id: FALL_RESULT.id, courses: [BIOLOGY.data]},
  ]);
});

it.each([
  ['Keep courses', ['Biology']],
  ['Replace', ['Algebra']],
])('asks before a reopened result replaces unsaved courses: %s', async (answer, expectedNames) => {
  const app = await openCalculator([BIOLOGY, FALL_RESULT]);
  await pressButton(/Fall/);

  await pressButton('Edit in the calculator');
  await pressButton(answer);

  expect(await app.listCourseNames()).toEqual(expectedNames);
});

it('proposes the term name of a reopened result', async () => {
  await openCalculator([FALL_RESULT]);
  await pressButton(/Fall/);

  await pressButton('Edit in the calculator');

  expect(await screen.findByLabelText('Term name')).toHaveDisplayValue('Fall');
});

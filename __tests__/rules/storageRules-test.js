import { readProjectFile } from '../../mocks/projectFiles.js';

// The project runs no Storage emulator, so the rules are checked as text.
test('the deployed Storage rules allow nothing', () => {
  const { storage } = JSON.parse(readProjectFile('firebase.json'));

  expect(readProjectFile(storage.rules).match(/\ballow\b[^;}]*/g)).toEqual([
    'allow read, write: if false',
  ]);
});

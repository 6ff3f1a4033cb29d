import { signInOnPhone } from '../../mocks/app/phone.js';
import { createOrganization } from '../../mocks/app/scenario.js';
import { findText, pressButton } from '../../mocks/app/interactions.js';

test('a rendering error is reported, and Retry brings the app back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const yard = await createOrganization();
  await yard.addLock({ name: 'Tool Crib', photoRequired: true });
  const Viewfinder = () => {
    throw new Error('The native camera view is missing');
  };
  const phone = await signInOnPhone(yard, yard.manager, {
    replaceServices: () => ({ Viewfinder }),
  });
  await pressButton('Tool Crib');

  await pressButton('Unlock');
  await findText('Something went wrong');
  await pressButton('Retry');

  expect(await findText('My Locks')).toBeVisible();
  expect(phone.getState().reportedErrors).toMatchObject([{ source: 'render' }]);
});

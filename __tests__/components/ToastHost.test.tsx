import { fireEvent, screen } from '@testing-library/react-native';
import { spacing } from '../../src/theme';
import { buildForm } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import { createWatchingPlatform } from '../support/watches';

const FOOTER_HEIGHT = 130;

/** Removes one of two forms, so that Home shows both a toast and its footer. */
async function showToastOnHome() {
  const forms = [buildForm(), buildForm({ formId: 'form-2', title: 'RSVP' })];
  const platform = await createWatchingPlatform({ forms });
  const { user } = await renderApp({ platform });
  fireEvent(screen.getByRole('button', { name: 'New form' }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
  await user.press(screen.getByLabelText('More actions for RSVP'));
  await user.press(await screen.findByText('Remove from list'));
  return user;
}

test('places a toast above the measured footer', async () => {
  await showToastOnHome();

  expect(screen.getByTestId('toast')).toHaveStyle({
    bottom: FOOTER_HEIGHT + spacing.sm,
  });
});

test('moves a toast to the bottom edge on a screen without a footer', async () => {
  const user = await showToastOnHome();

  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: spacing.sm });
});

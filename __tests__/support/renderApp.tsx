import { act, render, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { App } from '../../App';
import { createFakePlatform } from './fakePlatform';

/** Renders the whole app on fake services. `route` ({name, params}) opens above Home. */
export async function renderApp({
  platform = createFakePlatform(),
  route = undefined,
} = {}) {
  const initialState = route && { routes: [{ name: 'Home' }, route] };
  const { unmount } = render(
    <App services={platform} initialNavigationState={initialState} />,
  );
  // The app's services start in the first pass, and the account's in the second.
  await act(async () => {});
  await act(async () => {});
  return { platform, api: platform.api, user: userEvent.setup(), unmount };
}

export async function pullToRefresh() {
  await act(() =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );
}

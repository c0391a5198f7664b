import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from './actions';
import { advanceTime, renderApp, triggerEvent } from './app';

export const PHOTO_SIZE = { width: 1600, height: 1200 };
export const POST_TEXT = 'Cars are loading fast';
export const UNAVAILABLE = { status: 503, code: 'database_unavailable' };

// setup.js gives the list and its rows these heights.
const LIST_HEIGHT = 800;
const ROW_HEIGHT = 200;
const VIEWABILITY_DELAY_MS = 500;

export async function openFeed(user) {
  await renderApp({ user });
  await openTab('Feed');
}

/** Opens Compose from a post list, and types `text`. */
export async function writePost(text = POST_TEXT) {
  await pressButton('Write a post');
  await fillField('Your post', text);
}

export function openPostMenu() {
  return pressButton(/^Options for the post/);
}

export function listLoadedPostTexts() {
  const [list] = screen.UNSAFE_getAllByProps({ testID: 'post-list' });
  return list.props.data.map(({ text }) => text);
}

export async function scrollToPost(index) {
  await triggerEvent(() =>
    fireEvent.scroll(screen.getByTestId('post-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: index * ROW_HEIGHT },
        contentSize: { height: listLoadedPostTexts().length * ROW_HEIGHT },
        layoutMeasurement: { height: LIST_HEIGHT },
      },
    }),
  );
  await advanceTime(VIEWABILITY_DELAY_MS);
}

export function refreshPostList() {
  return triggerEvent(() => {
    screen.getByTestId('post-list').props.refreshControl.props.onRefresh();
  });
}

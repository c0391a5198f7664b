import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  api,
  device,
  fillField,
  getButton,
  openScreen,
  openTab,
  pressButton,
  ROUTE_ID,
} from '../../../../tests/support';
import { openAdminScreen } from '../../../../tests/support/admin';

const POST_TEXT = 'Buy cheap data here';

function addFlaggedPost(flagCount, fields) {
  const user = api.createUser({ displayName: 'BoldCocoa' });
  const post = api.addPost({ user, text: POST_TEXT, ...fields });
  Array.from({ length: flagCount }, () => api.addFlag(post));
  return post;
}

it('lists the oldest item first', async () => {
  api.addFlag(api.addFareReport({ routeId: ROUTE_ID, amount: 6, note: 'Item 2' }));
  addFlaggedPost(1, { text: 'Item 1', ageSeconds: 600 });

  await openAdminScreen('AdminReview');

  expect(screen.getAllByText(/^Item/).map(({ props }) => props.children)).toEqual([
    'Item 1',
    'Item 2',
  ]);
});

it('loads again after a failure', async () => {
  api.failNextRequest('GET /admin/review', { status: 403, code: 'forbidden' });
  await openAdminScreen('AdminReview');

  await pressButton('Try again');

  expect(screen.getByText('Nothing is waiting')).toBeVisible();
});

describe('a flagged report', () => {
  beforeEach(() => {
    api.addFlag(api.addFareReport({ routeId: ROUTE_ID, amount: 6, note: 'Rude words' }));
    return openAdminScreen('AdminReview');
  });

  it('moves to Hidden when hidden', async () => {
    await pressButton(/^Hide:/);

    await openTab('Hidden (1)');

    expect(screen.getByText('GHS 6.00 · Madina → Circle')).toBeVisible();
  });

  it('leaves the list before the refetch completes when kept', async () => {
    api.stallNextRequest('GET /admin/review');

    await pressButton(/^Keep:/);

    expect(screen.getByText('Nothing is waiting')).toBeVisible();
  });
});

describe('a post with 3 flags', () => {
  let post;

  beforeEach(() => {
    post = addFlaggedPost(3, { photoSize: { width: 800, height: 600 } });
    return openAdminScreen('AdminReview');
  });

  it('shows its flag count', () => {
    expect(screen.getByText('3 flags')).toBeVisible();
  });

  it('shows its photo', () => {
    expect(getButton('Open the photo by BoldCocoa')).toBeVisible();
  });

  it('is not stored on the device', async () => {
    await advanceTime(2000);

    expect(device.storage.values.get('trofare.cache')).not.toContain(POST_TEXT);
  });

  it('can be restored', async () => {
    await pressButton('Restore: Post by BoldCocoa');

    expect(post.status).toBe('visible');
  });

  it('leaves the list when its author has deleted it', async () => {
    api.state.posts.length = 0;

    await pressButton(/^Keep hidden:/);

    expect(screen.getByText('Nothing is waiting')).toBeVisible();
  });

  it('can be deleted', async () => {
    await pressButton('More actions for BoldCocoa');
    await pressButton('Delete post');
    await pressButton('Delete');

    expect(api.state.posts).toEqual([]);
  });

  it('has an author who can be suspended', async () => {
    await pressButton('More actions for BoldCocoa');
    await pressButton('Suspend rider');
    await pressButton('Suspend');

    await openScreen('AdminSuspensions');

    expect(getButton('Lift the suspension of BoldCocoa')).toBeVisible();
  });
});

describe('a suggestion with a missing station', () => {
  beforeEach(() => {
    api.addRouteSuggestion({ originStationId: 'madina', destName: 'oyibi' });
    return openAdminScreen('AdminReview');
  });

  it('cannot be accepted without the station', async () => {
    await pressButton(/^Accept:/);

    await pressButton('Save route');

    expect(screen.getByText('Add this station, or choose another')).toBeVisible();
  });

  it('is replaced by a route to the station added on the way', async () => {
    await pressButton(/^Accept:/);
    await pressButton('Add it');
    await fillField('Name', 'Oyibi Junction');
    await fillField('Coordinates', '5.8, -0.12');
    await pressButton('Save station');

    await pressButton('Save route');

    expect(api.state.routes.at(-1).label).toBe('Madina → Oyibi Junction');
    expect(screen.getByText('Nothing is waiting')).toBeVisible();
  });

  it('can be declined', async () => {
    await pressButton(/^Decline:/);
    await pressButton('Decline');

    expect(api.state.routeSuggestions).toEqual([]);
  });
});

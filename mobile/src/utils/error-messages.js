import { formatCount } from '@trofare/common/format.js';
import { MAX_FARE_REPORTS_PER_ROUTE_PER_DAY } from '@trofare/common/limits.js';

const DEFAULT_TEXT = ['Something went wrong', 'It is not your fault. Please try again.'];
const POST_REMOVED_TEXT = ['That post is gone', 'It has been removed.'];
const REPORT_REMOVED_TEXT = ['That report is gone', 'It has been removed.'];

/** `[title, message]` for each error code that a user can meet. */
const TEXT_BY_CODE = {
  offline: ['Needs connection', 'Check your signal or data bundle.'],
  timeout: ['The network is too slow', 'Check your signal, then try again.'],
  canceled: ['Upload stopped', 'Your post has not been sent.'],
  unauthorized: ['Please sign in again', 'You were signed out on this phone.'],
  forbidden: ['Not allowed', 'Your account cannot do this.'],
  suspended: ['Your account is suspended', 'You can still read, but not report or post.'],
  invalid_input: ['That was not accepted', 'Check what you entered and try again.'],
  mail_unavailable: ['We could not send the email', 'Please try again in a moment.'],
  report_limit: [
    'That is enough for today',
    `You can report one route ${MAX_FARE_REPORTS_PER_ROUTE_PER_DAY} times in 24 hours.`,
  ],
  own_item: ['This one is yours', 'Only other riders can do that.'],
  route_not_found: ['This route was removed', 'It is no longer in TroFare.'],
  station_not_found: ['This station was removed', 'It is no longer in TroFare.'],
  rail_line_not_found: ['This line was removed', 'It is no longer in the timetable.'],
  departure_not_found: ['This train was removed', 'It is no longer in the timetable.'],
  post_not_found: POST_REMOVED_TEXT,
  post_deleted: POST_REMOVED_TEXT,
  report_deleted: REPORT_REMOVED_TEXT,
  fare_report_not_found: REPORT_REMOVED_TEXT,
  queue_report_not_found: REPORT_REMOVED_TEXT,
  incident_not_found: REPORT_REMOVED_TEXT,
  incident_expired: ['That incident has ended', 'If it is still there, report it again.'],
  delay_window_closed: ['Not now', 'You can flag a train from 1 hour before it leaves.'],
  edit_window_closed: ['Too late to edit', 'A post can be edited for 15 minutes.'],
  invalid_photo: ['That photo did not work', 'Choose another one.'],
  photo_too_large: ['That photo is too large', 'Choose another one.'],
  photo_not_found: ['The photo did not arrive', 'Send the post again.'],
  media_unavailable: ['We could not save the photo', 'Please try again in a moment.'],
  station_exists: ['That station is already there', 'Find it in the list of stations.'],
  rail_line_exists: ['That line is already there', 'Find it in the list of lines.'],
  departure_exists: ['That train is already there', 'Find it in the list of departures.'],
  route_exists: ['That route is already there', 'Search for it on Fares.'],
  suggestion_limit: [
    'Thanks, that is plenty',
    'Wait until a moderator has seen your other suggestions.',
  ],
  route_suggestion_not_found: ['Already handled', 'That suggestion has been closed.'],
  station_in_use: ['That station is in use', 'Remove it from its routes, lines and trains first.'],
  fare_change_exists: [
    'That date already has a change',
    'Delete it first, or choose another date.',
  ],
  author_is_admin: ['Not allowed', 'A moderator cannot be suspended.'],
};

/** Returns `{ title, message }` in the user's words. A server's own message is never shown. */
export function describeError({ code, retryAfterSeconds }) {
  if (code === 'rate_limited') {
    const waitMinutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    return {
      title: 'Too many tries',
      message: `Wait ${formatCount(waitMinutes, 'minute')}, then try again.`,
    };
  }
  const [title, message] = TEXT_BY_CODE[code] ?? DEFAULT_TEXT;
  return { title, message };
}

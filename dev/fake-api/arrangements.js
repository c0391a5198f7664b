import { SECOND_MS } from '@trofare/common/time.js';
import { flagItem } from './items.js';
import { createSession, insertUser } from './resources/auth.js';
import { createFareChange } from './resources/fare-changes.js';
import { createFareReport } from './resources/fare-reports.js';
import { createIncident } from './resources/incidents.js';
import { createPost } from './resources/posts.js';
import { createQueueReport } from './resources/queue-reports.js';
import { createRouteSuggestion } from './resources/route-suggestions.js';
import { findRow, insertRow } from './state.js';

/**
 * Each `add` function takes the request body of its endpoint plus `user`, the author, who defaults
 * to a new user. It awards the same points, emits the same event and returns the stored row.
 */
export function createArrangements(context) {
  const { state } = context;

  /** Takes any fields of a user, and `email`. Returns the stored row, with a session `token`. */
  function createUser(fields) {
    const user = insertUser(state, fields);
    return Object.assign(user, { token: createSession(state, user) });
  }

  function bindCreator(createRow, defaults) {
    return ({ user = createUser(), ...input }) =>
      createRow(context, user, { ...defaults, ...input });
  }

  return {
    createUser,
    addFareReport: bindCreator(createFareReport, { vehicle: 'trotro' }),
    addQueueReport: bindCreator(createQueueReport),
    addIncident: bindCreator(createIncident),
    addRouteSuggestion: bindCreator(createRouteSuggestion),
    addFareChange: (input) => createFareChange(context, input),

    /** `photoSize` is `{ width, height }` and attaches a photo. `ageSeconds` back-dates the post. */
    addPost({ user = createUser(), photoSize, likeCount = 0, ageSeconds = 0, ...input }) {
      const photo = photoSize && insertRow(state.photos, { userId: user.id, size: photoSize });
      const post = createPost(state, user, { ...input, photoKey: photo?.id });
      return Object.assign(post, {
        likeCount,
        createdAt: new Date(Date.now() - ageSeconds * SECOND_MS),
      });
    },

    /** `item` is the stored row of a post or report. */
    addFlag: (item, user = createUser()) => flagItem(state, user, item),

    /** Returns the unused code that was last requested for `email`, or undefined. */
    findSignInCode: (email) => findRow(state.signInCodes, { email })?.code,
  };
}

import { createSlice } from '@reduxjs/toolkit';
import { clearSession } from './session.slice';

const MAX_RECENT_SEARCH_COUNT = 5;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { isOnboarded: false, recentSearches: [], dismissedNoticeIds: [] },
  reducers: {
    restorePreferences: (state, { payload: storedPreferences }) => ({
      ...state,
      ...storedPreferences,
    }),
    completeOnboarding(state) {
      state.isOnboarded = true;
    },
    addRecentSearch(state, { payload: search }) {
      const otherSearches = state.recentSearches.filter(
        ({ originStationId, destStationId }) =>
          originStationId !== search.originStationId || destStationId !== search.destStationId,
      );
      state.recentSearches = [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    dismissNotice(state, { payload: noticeId }) {
      state.dismissedNoticeIds.push(noticeId);
    },
  },
  extraReducers(builder) {
    builder.addCase(clearSession, (state) => {
      state.recentSearches = [];
    });
  },
});

export const { restorePreferences, completeOnboarding, addRecentSearch, dismissNotice } =
  preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;

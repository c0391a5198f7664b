import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, userId: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, { payload: { token, userId } }) => ({ token, userId, isExpired: false }),
    clearSession: (_state, { payload: { isExpired } }) => ({ ...initialState, isExpired }),
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUserId: (state) => state.userId,
    selectIsSessionExpired: (state) => state.isExpired,
  },
});

export const { setSession, clearSession } = sessionSlice.actions;
export const { selectToken, selectUserId, selectIsSessionExpired } = sessionSlice.selectors;

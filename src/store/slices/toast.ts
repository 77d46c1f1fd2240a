import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ToastMessage } from '../../domain/toast';

const initialState: { current: ToastMessage | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showNotice(state, { payload: text }: PayloadAction<string>) {
      state.current = { text, isError: false };
    },
    showError(state, { payload: text }: PayloadAction<string>) {
      state.current = { text, isError: true };
    },
    hideToast(state) {
      state.current = null;
    },
  },
});

export const { showNotice, showError, hideToast } = toastSlice.actions;

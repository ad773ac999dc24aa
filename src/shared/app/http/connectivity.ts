import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Online means that the server answers, not merely that the device has a network. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { online: true },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { online: ({ online }) => online },
});

export const useOnline = (): boolean => useSelector(connectivitySlice.selectors.online);

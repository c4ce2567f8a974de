import { createSlice } from '@reduxjs/toolkit';

export const applicationsSlice = createSlice({
  name: 'applications',
  initialState: {},
  reducers: {},
});

export const applicationsPersistOptions = { throttle: 250 };

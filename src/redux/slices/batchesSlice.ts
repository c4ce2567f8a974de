import { createSlice } from '@reduxjs/toolkit';

export const batchesSlice = createSlice({
  name: 'batches',
  initialState: {},
  reducers: {},
});

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchQuery } from '../../api/generated';

const MAX_RECENT_SEARCH_COUNT = 8;

export type Filters = Pick<SearchQuery, 'level' | 'location' | 'remote'>;

export const NO_FILTERS: Filters = {
  level: null,
  location: null,
  remote: null,
};

export interface SearchInput {
  text: string;
  isAiMode: boolean;
}

export interface SearchState extends SearchInput {
  filters: Filters;
  /** What AI Mode made of `text`. Empty for a keyword search. */
  queries: SearchQuery[];
  recentSearches: SearchInput[];
}

const initialState: SearchState = {
  text: '',
  isAiMode: false,
  filters: NO_FILTERS,
  queries: [],
  recentSearches: [],
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchSubmitted(
      state,
      action: PayloadAction<SearchInput & { queries: SearchQuery[] }>,
    ) {
      const { text, isAiMode, queries } = action.payload;
      Object.assign(state, { text, isAiMode, queries });
      if (queries.length > 0) {
        state.filters = NO_FILTERS;
      }
      if (text) {
        state.recentSearches = [
          { text, isAiMode },
          ...state.recentSearches.filter(search => search.text !== text),
        ].slice(0, MAX_RECENT_SEARCH_COUNT);
      }
    },
    queryRemoved(state, { payload: index }: PayloadAction<number>) {
      state.queries.splice(index, 1);
      if (state.queries.length === 0) {
        state.text = '';
      }
    },
    filtersChanged(state, action: PayloadAction<Partial<Filters>>) {
      state.filters = { ...state.filters, ...action.payload };
    },
    recentSearchesCleared(state) {
      state.recentSearches = [];
    },
  },
});

export const {
  filtersChanged,
  queryRemoved,
  recentSearchesCleared,
  searchSubmitted,
} = searchSlice.actions;

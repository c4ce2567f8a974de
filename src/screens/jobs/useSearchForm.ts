import { useRef, useState } from 'react';
import { usePlanQueriesMutation } from '../../api/jobs';
import { showErrorToast } from '../../components';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  searchSubmitted,
  type SearchInput,
} from '../../redux/slices/searchSlice';

/** The search field's text, which reaches the store once it is submitted and planned. */
export function useSearchForm() {
  const dispatch = useAppDispatch();
  const submittedText = useAppSelector(state => state.search.text);
  const isAiMode = useAppSelector(state => state.search.isAiMode);
  const [editedText, setEditedText] = useState<string>();
  const [planQueries, { isLoading: isPlanning }] = usePlanQueriesMutation();
  const latestInput = useRef<SearchInput>(undefined);

  async function submitSearch(input: SearchInput) {
    const text = input.text.trim();
    latestInput.current = input;
    setEditedText(text);
    try {
      const { queries } =
        input.isAiMode && text
          ? await planQueries({ text }).unwrap()
          : { queries: [] };
      if (latestInput.current === input) {
        dispatch(searchSubmitted({ ...input, text, queries }));
        setEditedText(current => (current === text ? undefined : current));
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    text: editedText ?? submittedText,
    isAiMode,
    isPlanning,
    setText: setEditedText,
    submitSearch,
  };
}

export type SearchForm = ReturnType<typeof useSearchForm>;

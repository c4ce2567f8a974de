import { useEffect, useRef } from 'react';
import { baseApi } from '../api/baseApi';
import { useAppDispatch } from '../redux/hooks';

const DELAY_MS = 300;

type Tags = Parameters<typeof baseApi.util.invalidateTags>[0];

/** Returns a function that invalidates cache tags. A burst of calls causes one refetch. */
export function useThrottledInvalidation() {
  const dispatch = useAppDispatch();
  const pendingTags = useRef<Tags>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return function invalidateTags(...tags: Tags) {
    if (pendingTags.current.length === 0) {
      timer.current = setTimeout(
        () =>
          dispatch(baseApi.util.invalidateTags(pendingTags.current.splice(0))),
        DELAY_MS,
      );
    }
    pendingTags.current.push(...tags);
  };
}

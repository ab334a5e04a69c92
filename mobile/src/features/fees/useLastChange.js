import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * State for a LastChangeBar. `trackChange(saveChange)` runs `saveChange()`, which resolves to a
 * `{message, undo?}`. `change` is the result of the latest call, in whatever order the calls end.
 */
export const useLastChange = () => {
  const { data, isPending, mutateAsync, reset } = useMutation({
    mutationFn: (saveChange) => saveChange(),
    onSuccess: ({ message }) => AccessibilityInfo.announceForAccessibility(message),
  });
  // Another screen can change the same lines.
  useFocusEffect(useCallback(() => reset, [reset]));
  return { change: data, isSaving: isPending, trackChange: mutateAsync };
};

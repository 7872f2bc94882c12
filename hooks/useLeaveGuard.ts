import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while a back action waits for the user's answer. */
  isAsking: boolean;
  cancelLeave: () => void;
  confirmLeave: () => void;
  /** Lets the next navigation through, as after a save. */
  releaseGuard: () => void;
}

/** Holds back the header button, Android's back button and the iOS swipe while there are changes. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== null,
    cancelLeave: () => setHeldAction(null),
    confirmLeave: () => {
      if (heldAction) navigation.dispatch(heldAction);
    },
    releaseGuard: () => {
      isReleasedRef.current = true;
    },
  };
}

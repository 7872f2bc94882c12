import { useRef } from 'react';
import type { View } from 'react-native';

import type { ShareAnchor, SharedFile } from '@/services/types';

import { useRuntime } from './useRuntime';

/** Attach `anchorProps` to the view that the iPad's share popover should point at. */
export function useSharing() {
  const { sharing } = useRuntime();
  const viewRef = useRef<View>(null);
  const anchorRef = useRef<ShareAnchor>(undefined);

  const measureAnchor = () => {
    viewRef.current?.measureInWindow((x, y, width, height) => {
      anchorRef.current = { x, y, width, height };
    });
  };
  return {
    anchorProps: { ref: viewRef, onLayout: measureAnchor, onTouchStart: measureAnchor },
    shareFile: (file: SharedFile) => sharing.shareFile(file, anchorRef.current),
  };
}

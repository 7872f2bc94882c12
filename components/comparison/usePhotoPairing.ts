import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PhotoPane } from '@/components/navigation/routes';
import { t } from '@/locales';

/** While pairing is on, two taps on the photo grid open their photos side by side. */
export function usePhotoPairing() {
  const navigation = useNavigation();
  const [isPairing, setIsPairing] = useState(false);
  const [firstChoice, setFirstChoice] = useState<{ cellKey: string; pane: PhotoPane } | null>(null);

  const togglePairing = () => {
    setIsPairing(!isPairing);
    setFirstChoice(null);
  };
  const chooseCell = (cellKey: string, pane: PhotoPane) => {
    if (!firstChoice) setFirstChoice({ cellKey, pane });
    else if (firstChoice.cellKey === cellKey) setFirstChoice(null);
    else {
      togglePairing();
      navigation.navigate('PhotoPair', { panes: [firstChoice.pane, pane] });
    }
  };
  const prompt = t(firstChoice ? 'comparison.pickSecondPhoto' : 'comparison.pickFirstPhoto');

  return {
    isPairing,
    label: isPairing ? prompt : t('comparison.sideBySide'),
    chosenCellKey: firstChoice?.cellKey,
    togglePairing,
    chooseCell,
  };
}

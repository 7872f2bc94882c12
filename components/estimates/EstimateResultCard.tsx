import { StyleSheet } from 'react-native';

import { IconButton, type ButtonProps } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import {
  ESTIMATE_QUANTITIES,
  getDisplayedConfidence,
  type EstimateKind,
  type EstimationResult,
} from '@/domain/estimates';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

interface EstimateResultCardProps {
  kind: EstimateKind;
  result: EstimationResult;
  tiltDeg: number | null;
  /** Null while another run is pending or has failed. */
  repeatAction: Pick<ButtonProps, 'onPress' | 'isDisabled'> | null;
}

export function EstimateResultCard({
  kind,
  result,
  tiltDeg,
  repeatAction,
}: EstimateResultCardProps) {
  const { formatNumber } = useFormatter();
  const confidence = result.confidence && getDisplayedConfidence(result.confidence, tiltDeg);
  const notes = [
    t('estimates.warning'),
    confidence !== result.confidence && t('estimates.loweredByTilt', { degrees: tiltDeg ?? 0 }),
    result.modelVersion && t('estimates.model', { version: result.modelVersion }),
  ].filter((note) => typeof note === 'string');

  return (
    <HeroCard style={styles.card}>
      <Row wraps gap="xs" style={styles.spread}>
        <Text variant="overline" color="onPrimaryAccent" role="heading">
          {t(`estimates.title.${kind}`)}
        </Text>
        {confidence && <Tag tone="hero" label={t(`estimates.confidence.${confidence}`)} />}
      </Row>
      <Row style={styles.spread}>
        <Text variant="figure" color="onPrimary" aria-live="polite">
          {formatNumber(result.value, ESTIMATE_QUANTITIES[kind].decimals)}
          <Text variant="heading" color="onPrimary">{` ${result.unit}`}</Text>
        </Text>
        {repeatAction && (
          <IconButton
            variant="hero"
            icon="refresh"
            label={t(`estimates.again.${kind}`)}
            {...repeatAction}
          />
        )}
      </Row>
      <Row gap="sm" alignsTop>
        <Icon name="information-outline" size={18} color="onPrimaryMuted" />
        <Column fills>
          {notes.map((note) => (
            <Text key={note} variant="caption" color="onPrimaryMuted">
              {note}
            </Text>
          ))}
        </Column>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  spread: { justifyContent: 'space-between' },
});

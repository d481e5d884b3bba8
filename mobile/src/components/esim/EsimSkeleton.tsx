import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import Row from '../common/Row';
import Skeleton from '../common/Skeleton';

type Props = { label: string };

export default function EsimSkeleton({ label }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      <Skeleton height={28} width="55%" />
      <Skeleton height={176} borderRadius={radii.card} />
      <Row isSpread>
        <Skeleton height={56} width="48%" borderRadius={radii.group} />
        <Skeleton height={56} width="48%" borderRadius={radii.group} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });

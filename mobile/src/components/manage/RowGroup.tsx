import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

type Props = { title?: string; children: ReactNode };

export default function RowGroup({ title, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      )}
      <Card variant="filled">{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm, paddingTop: spacing.sm } });

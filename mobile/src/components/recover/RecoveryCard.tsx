import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

type Props = { title: string; message: string; children: ReactNode };

export default function RecoveryCard({ title, message, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });

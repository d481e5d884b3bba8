import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

type Props = {
  /** The figure before the top-up, or null if the top-up does not change it. */
  previousFigure: string | null;
  balance: string;
};

export default function BalanceChange({ previousFigure, balance }: Props): ReactElement {
  return (
    <Row gap="xs" accessible style={styles.row}>
      {previousFigure !== null && (
        <>
          <AppText variant="caption" color="mutedText">
            {previousFigure}
          </AppText>
          <Icon name="arrow-forward" size={12} color="mutedText" />
        </>
      )}
      <AppText variant="label">{balance}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%', flexWrap: 'wrap' } });

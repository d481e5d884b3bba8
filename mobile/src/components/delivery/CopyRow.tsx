import { SECOND_MS } from '@farhop/core';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

const CONFIRMATION_DURATION_MS = 3 * SECOND_MS;

type Props = { label: string; value: string };

export default function CopyRow({ label, value }: Props): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Touchable
      label={t('delivery.copy', { label, value })}
      onPress={() => void setStringAsync(value).then(setIsCopied, crashReporter.reportError)}
      style={styles.row}
    >
      <Row>
        <View style={styles.text}>
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
        {isCopied ? (
          <Chip tone="success" label={t('common.copied')} />
        ) : (
          <Icon name="copy-outline" size={22} color="accent" />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1, alignItems: 'flex-start' },
  value: { writingDirection: 'ltr' },
});

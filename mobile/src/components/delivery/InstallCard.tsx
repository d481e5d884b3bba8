import { type Esim, parseActivationCode } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { createUseStyles, durationsMs, radii, spacing, useColors } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Divider from '../common/Divider';
import CopyRow from './CopyRow';

const QR_CODE_SIZE = 172;

type Props = { esim: Esim; hasEntrance: boolean };

export default function InstallCard({ esim, hasEntrance }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <Card style={styles.card}>
      <View style={styles.code}>
        <Animated.View
          accessible
          role="img"
          aria-label={t('delivery.qrCode')}
          entering={hasEntrance ? ZoomIn.duration(durationsMs.medium) : undefined}
          style={styles.quietZone}
        >
          <QRCode
            value={esim.qrPayload}
            size={QR_CODE_SIZE}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </Animated.View>
        {esim.isProfileInstalled && (
          <Chip tone="success" icon="checkmark" label={t('delivery.alreadyInstalled')} />
        )}
        <AppText variant="caption" color="mutedText" isCentered>
          {t('common.installsOnce')}
        </AppText>
      </View>
      <Card variant="filled" style={styles.manualEntry}>
        <CopyRow
          label={t('common.smdpAddress')}
          value={parseActivationCode(esim.qrPayload).smdpAddress}
        />
        <Divider />
        <CopyRow label={t('common.activationCode')} value={esim.activationCode} />
      </Card>
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.md },
  code: { alignItems: 'center', gap: spacing.sm },
  // At least four modules of white on each side.
  quietZone: {
    padding: spacing.xl,
    borderRadius: radii.group,
    backgroundColor: colors.qrBackground,
  },
  manualEntry: { paddingVertical: spacing.xs },
}));

import { WIDGET_STYLES, type WidgetEntry, type WidgetStyle } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import CloseButton from '../../components/common/CloseButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import StyleOption from './StyleOption';

type Props = {
  entry: WidgetEntry;
  widgetWidth: number;
  initialStyle: WidgetStyle;
  onSave: (widgetStyle: WidgetStyle) => Promise<void>;
  onCancel: () => void;
};

export default function WidgetStyleForm({
  entry,
  widgetWidth,
  initialStyle,
  onSave,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedStyle, setSelectedStyle] = useState(initialStyle);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveStyle(): void {
    onSave(selectedStyle).catch(() => setHasSaveFailed(true));
  }

  return (
    <Screen
      title={t('widgets.style')}
      startButton={<CloseButton onPress={onCancel} />}
      footer={
        <Button label={t(hasSaveFailed ? 'common.retry' : 'common.done')} onPress={saveStyle} />
      }
    >
      {hasSaveFailed && <Notice title={t('failures.unexpected')} />}
      {WIDGET_STYLES.map((widgetStyle) => (
        <StyleOption
          key={widgetStyle}
          entry={entry}
          widgetStyle={widgetStyle}
          widgetWidth={widgetWidth}
          isSelected={widgetStyle === selectedStyle}
          onSelect={() => setSelectedStyle(widgetStyle)}
        />
      ))}
    </Screen>
  );
}

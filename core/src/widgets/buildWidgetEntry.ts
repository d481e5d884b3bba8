import {
  calculateRemainingDays,
  calculateRemainingMb,
  type DataLevel,
  getDataLevel,
  getEsimStatus,
  hasEsimEnded,
} from '../esim/status';
import { getTextDirection, getTypeface, type Localizer } from '../i18n';
import type { WidgetEntry, WidgetEsim, WidgetMeter, WidgetTone } from './widgetEntry';

type Status = Pick<WidgetEntry, 'status' | 'statusTone' | 'isStatusProminent'>;

const DATA_TONES: Record<DataLevel, WidgetTone> = {
  normal: 'success',
  low: 'warning',
  critical: 'accent',
};

function describeScript({
  locale,
}: Localizer): Pick<WidgetEntry, 'isRightToLeft' | 'hasBrandFont'> {
  return {
    isRightToLeft: getTextDirection(locale.language) === 'rtl',
    hasBrandFont: getTypeface(locale.language) === 'urbanist',
  };
}

function describeStatus(esim: WidgetEsim, { t }: Localizer, time: number): Status {
  const status = getEsimStatus(esim, time);
  const dataLevel = getDataLevel(esim);
  if (status === 'ready' || status === 'installed') {
    return { status: t('widgets.notStarted'), statusTone: 'muted', isStatusProminent: true };
  }
  if (status !== 'active') {
    return { status: t(`status.${status}`), statusTone: 'accent', isStatusProminent: true };
  }
  const isLow = dataLevel !== 'normal';
  return {
    status: isLow ? t('widgets.lowData') : t('status.active'),
    statusTone: DATA_TONES[dataLevel],
    isStatusProminent: isLow,
  };
}

function buildDataMeter(esim: WidgetEsim, { t, formatter }: Localizer, time: number): WidgetMeter {
  const remainingMb = calculateRemainingMb(esim);
  const figure = formatter.formatGb(remainingMb);
  const total = { amount: formatter.formatGb(esim.totalMb) };
  return {
    fraction: remainingMb / esim.totalMb,
    tone: hasEsimEnded(esim, time) ? 'muted' : DATA_TONES[getDataLevel(esim)],
    label: t('common.gbLeft', { amount: figure }),
    figure,
    caption: t('common.ofTotalGb', total),
    shortCaption: t('widgets.totalGbUnderFigure', total),
  };
}

function buildDaysMeter(esim: WidgetEsim, { t, formatter }: Localizer, time: number): WidgetMeter {
  const count = hasEsimEnded(esim, time) ? 0 : calculateRemainingDays(esim, time);
  return {
    fraction: count / esim.days,
    tone: 'neutral',
    label: t('common.daysLeft', { count }),
    figure: formatter.formatNumber(count),
    caption: t('widgets.daysLeftUnderFigure', { count }),
    shortCaption: t('widgets.daysUnderFigure', { count }),
  };
}

export function buildEmptyWidgetEntry(localizer: Localizer, startsAt: number): WidgetEntry {
  const { t, formatter } = localizer;
  const [title, status] = [t('widgets.noEsim'), t('widgets.planTrip')];
  return {
    startsAt,
    url: 'farhop://shop',
    ...describeScript(localizer),
    title,
    status,
    statusTone: 'accent',
    isStatusProminent: true,
    accessibilityLabel: formatter.formatList([title, status]),
  };
}

/** The date is included because an entry stays on screen for hours or days. */
export function formatUpdatedLabel(esim: WidgetEsim, { t, formatter }: Localizer): string {
  return t('widgets.updated', {
    time: formatter.formatDateTime(esim.measuredAt ?? esim.updatedAt),
  });
}

export function buildWidgetEntry(
  esim: WidgetEsim,
  localizer: Localizer,
  startsAt: number,
  updatedLabel: string,
): WidgetEntry {
  const { formatter } = localizer;
  const title = formatter.formatRouteTitle(esim.stops);
  const status = describeStatus(esim, localizer, startsAt);
  const data = buildDataMeter(esim, localizer, startsAt);
  const days = buildDaysMeter(esim, localizer, startsAt);
  const countryCodes = esim.stops
    .filter((_stop, stopIndex) => stopIndex === 0 || stopIndex === esim.stops.length - 1)
    .map((stop) => stop.countryCode);

  return {
    startsAt,
    url: `farhop://my-esim/${esim.id}`,
    ...describeScript(localizer),
    title,
    ...status,
    accessibilityLabel: formatter.formatList([title, status.status, data.label, days.label]),
    usage: { countryCodes, data, days, updatedLabel },
  };
}

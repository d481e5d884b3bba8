// HTML versions of the react-native-android-widget primitives, with the sizing of a LinearLayout.
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type {
  FlexWidgetStyle,
  ImageWidgetProps,
  SvgWidgetProps,
  TextWidgetProps,
} from 'react-native-android-widget';

type ContainerProps = { style?: FlexWidgetStyle; children?: ReactNode };

function convertLength(length: FlexWidgetStyle['width']): CSSProperties['width'] {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function convertBox(style: FlexWidgetStyle = {}): CSSProperties {
  return {
    flex: `${style.flex ?? 0} 0 auto`,
    width: convertLength(style.width),
    height: convertLength(style.height),
    maxWidth: '100%',
    padding: style.padding ?? `${style.paddingVertical ?? 0}px ${style.paddingHorizontal ?? 0}px`,
    borderRadius: style.borderRadius,
    backgroundColor: style.backgroundColor,
  };
}

export function FlexWidget({ style = {}, children }: ContainerProps): ReactElement {
  const {
    flexDirection = 'column',
    alignItems = 'flex-start',
    justifyContent,
    flexGap: gap,
  } = style;
  const layout = {
    display: 'flex',
    overflow: 'hidden',
    flexDirection,
    alignItems,
    justifyContent,
    gap,
  };
  return <div style={{ ...convertBox(style), ...layout }}>{children}</div>;
}

export function OverlapWidget({ style, children }: ContainerProps): ReactElement {
  return (
    <div className="overlap" style={convertBox(style)}>
      {children}
    </div>
  );
}

export function TextWidget({ text, maxLines, style = {} }: TextWidgetProps): ReactElement {
  const systemFontFamily = style.fontWeight === '700' ? 'Inter_700Bold' : 'Inter_400Regular';
  const { color, fontSize, textAlign, fontFamily = systemFontFamily } = style;
  const textStyle = { color, fontSize, textAlign, fontFamily, WebkitLineClamp: maxLines };
  return (
    <div
      dir="auto"
      className={maxLines === 1 ? 'line' : 'lines'}
      style={{ ...convertBox(), ...textStyle }}
    >
      {text}
    </div>
  );
}

export function ImageWidget({ image, style }: ImageWidgetProps): ReactElement {
  return <img alt="" src={String(image)} style={convertBox(style)} />;
}

export function SvgWidget({ svg, style }: SvgWidgetProps): ReactElement {
  return (
    <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} style={convertBox(style)} />
  );
}
